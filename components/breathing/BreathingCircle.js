import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";
import { GOOD } from "../../constants/outcomes";
import { useColors } from "../../context/theme";
import { OutcomeShape } from "../illustrations";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SIZE = 290;
const VIEW_BOX = "-100 -100 200 200";
const RING_RADIUS = 97;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const EXHALED_SCALE = 0.66;

/** A disc that swells and shrinks with phase, inside a ring that fills up to progress. */
export default function BreathingCircle({ phase, progress }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * 0.4);
  const scale = useSharedValue(isMotionReduced ? 1 : EXHALED_SCALE);
  const ringProgress = useSharedValue(0);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - ringProgress.get()),
  }));

  useEffect(() => {
    const { durationMs: duration, isInhale } = phase;
    const targetScale = isInhale || isMotionReduced ? 1 : EXHALED_SCALE;
    scale.set(withTiming(targetScale, { duration, easing: Easing.inOut(Easing.sin) }));
    ringProgress.set(withTiming(progress, { duration, easing: Easing.linear }));
  }, [isMotionReduced, phase, progress, ringProgress, scale]);

  return (
    <View aria-hidden>
      <Svg height={size} viewBox={VIEW_BOX} width={size}>
        <Circle fill={colors.goodContainer} opacity={0.45} r={RING_RADIUS} />
        <G transform="rotate(-90)">
          <AnimatedCircle
            animatedProps={ringProps}
            fill="none"
            r={RING_RADIUS}
            stroke={colors.good}
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            strokeLinecap="round"
            strokeWidth={2}
          />
        </G>
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, discStyle]}>
        <Svg height={size} viewBox={VIEW_BOX} width={size}>
          <Circle fill={colors.goodContainer} r={86} />
          <G transform="translate(0 38)">
            <OutcomeShape outcome={GOOD} streakLength={4} />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}
