import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { MOTION } from "../../design";

const INITIAL_SCALE = 0.4;

/** Scales children up with a spring on mount. Reanimated skips it under Reduce Motion. */
export default function SpringIn({ children, transformOrigin = "center" }) {
  const scale = useSharedValue(INITIAL_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, MOTION.spring));
  }, [scale]);

  return <Animated.View style={[{ transformOrigin }, animatedStyle]}>{children}</Animated.View>;
}
