import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useActiveToast } from "../../context/toast";
import { SPACING } from "../../design";
import { layoutStyles } from "./layoutStyles";
import Toast from "./Toast";

/**
 * Shows the active toast while its route is focused: at the bottom of its parent, or at topInset
 * when that is given. Every screen and sheet has its own host, because a modal route on iOS covers
 * anything rendered at the root.
 */
export default function ToastHost({ topInset }) {
  const isFocused = useIsFocused();
  const toast = useActiveToast();

  if (!toast || !isFocused) {
    return null;
  }

  const [Container, position] =
    topInset === undefined ? [KeyboardStickyView, { bottom: 0 }] : [View, { top: topInset }];

  return (
    <Container style={[layoutStyles.column, styles.host, position]}>
      <Toast {...toast} />
    </Container>
  );
}

const styles = StyleSheet.create({
  host: { paddingVertical: SPACING.sm, pointerEvents: "box-none", position: "absolute" },
});
