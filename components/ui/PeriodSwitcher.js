import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION } from "../../design";
import CircleButton from "./CircleButton";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";
import { useChangeAnnouncement } from "./useAnnouncement";
import { useLayoutMode } from "./useLayoutMode";

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
const DRAG_RATIO = 0.25;

/**
 * Shows one period and switches to its neighbors by arrow or swipe. unitName is "month", for
 * example. A null onPrevious or onNext disables that direction.
 */
export default function PeriodSwitcher({ children, onNext, onPrevious, title, unitName }) {
  const { isLargeText } = useLayoutMode();
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  useChangeAnnouncement(String(title));

  function handleSwipe(translationX) {
    const switchPeriod = translationX > 0 ? onPrevious : onNext;
    switchPeriod?.();
  }

  const swipeGesture = Gesture.Pan()
    .withTestId(`${unitName}-swipe`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      "worklet";
      offsetX.set(translationX * DRAG_RATIO);
    })
    .onEnd(({ translationX }, isCompleted) => {
      "worklet";
      offsetX.set(withTiming(0, { duration: MOTION.duration.fast }));

      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(handleSwipe, translationX);
      }
    });

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <CircleButton
          icon="chevronLeft"
          isDisabled={!onPrevious}
          label={`Previous ${unitName}`}
          onPress={onPrevious}
        />
        <ThemedText
          isCentered
          role="heading"
          style={layoutStyles.fill}
          variant={isLargeText ? "bodyStrong" : "heading"}
        >
          {title}
        </ThemedText>
        <CircleButton
          icon="chevronRight"
          isDisabled={!onNext}
          label={`Next ${unitName}`}
          onPress={onNext}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  header: { alignItems: "center", flexDirection: "row" },
});
