import LottieView from "lottie-react-native";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import leafBurst from "../../assets/animations/leaf-burst.json";
import petalBurst from "../../assets/animations/petal-burst.json";
import { CHALLENGING, GOOD } from "../../constants/outcomes";

const ANIMATIONS = { [CHALLENGING]: petalBurst, [GOOD]: leafBurst };
const SIZE = 200;

/** Plays once on mount, centered on its parent, without blocking touches. */
export default function ConfirmationAnimation({ onFinish, outcome }) {
  const isMotionReduced = useReducedMotion();

  if (isMotionReduced) {
    return null;
  }

  return (
    <View aria-hidden style={styles.overlay} testID={`${outcome}-confirmation`}>
      <View style={styles.animation}>
        <LottieView
          autoPlay
          loop={false}
          onAnimationFinish={onFinish}
          source={ANIMATIONS[outcome]}
          style={styles.animation}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  animation: { height: SIZE, width: SIZE },
  overlay: {
    alignItems: "center",
    inset: 0,
    justifyContent: "center",
    pointerEvents: "none",
    position: "absolute",
  },
});
