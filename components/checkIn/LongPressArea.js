import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Detects a long press anywhere on its parent. A tap still reaches the parent. */
export default function LongPressArea({ onLongPress, testId }) {
  const gesture = Gesture.LongPress()
    .withTestId(testId)
    .runOnJS(true)
    .onStart(() => onLongPress());

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
