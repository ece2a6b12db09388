import { Pressable, StyleSheet } from "react-native";
import { MOTION } from "../../design";

/** A Pressable with the app's press feedback. Its role defaults to "button". */
export default function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: MOTION.pressedScale }] },
});
