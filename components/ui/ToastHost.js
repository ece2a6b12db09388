import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { createThemedStyles } from "../../context/theme";
import { useActiveToast, useShowToast } from "../../context/toast";
import { LAYOUT, RADIUS, SPACING } from "../../design";
import FadeIn from "./FadeIn";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/**
 * Shows the active toast while its route is focused. Every screen and sheet has its own host,
 * because a modal route on iOS covers anything rendered at the root.
 */
export default function ToastHost({ bottomInset = 0 }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const toast = useActiveToast();

  if (!toast || !isFocused) {
    return null;
  }

  function handleActionPress() {
    showToast(null);
    toast.action.onPress();
  }

  return (
    <KeyboardStickyView style={[layoutStyles.column, styles.host, { bottom: bottomInset }]}>
      <FadeIn offsetY={SPACING.sm}>
        <View style={styles.toast}>
          <ThemedText color="onPrimary" style={styles.message} variant="rowTitle">
            {toast.message}
          </ThemedText>
          {toast.action ? (
            <Touchable onPress={handleActionPress} style={styles.action}>
              <ThemedText color="onPrimary" style={styles.actionLabel} variant="bodyStrong">
                {toast.action.label}
              </ThemedText>
            </Touchable>
          ) : null}
        </View>
      </FadeIn>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    justifyContent: "center",
    minHeight: LAYOUT.minTouchTarget,
    paddingHorizontal: SPACING.md,
  },
  actionLabel: { textDecorationLine: "underline" },
  host: { paddingBottom: SPACING.sm, pointerEvents: "box-none", position: "absolute" },
  message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  toast: {
    alignItems: "center",
    backgroundColor: colors.primary,
    borderRadius: RADIUS.button,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.2)",
    flexDirection: "row",
    minHeight: 52,
  },
}));
