import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useActiveToast } from "../../context/toast";
import { SPACING } from "../../design";
import { layoutStyles } from "./layoutStyles";
import Toast from "./Toast";

/**
 * Shows the active toast while its route is focused: at the top of its parent with a topInset or
 * an open keyboard, and otherwise at the bottom. Every screen and sheet has its own host, because
 * a modal route on iOS covers anything rendered at the root.
 */
export default function ToastHost({ topInset }) {
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const toast = useActiveToast();

  if (!toast || !isFocused) {
    return null;
  }

  const position =
    topInset !== undefined || isKeyboardVisible ? { top: topInset ?? 0 } : { bottom: 0 };

  return (
    <View style={[layoutStyles.column, styles.host, position]}>
      <Toast {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { paddingVertical: SPACING.sm, pointerEvents: "box-none", position: "absolute" },
});
