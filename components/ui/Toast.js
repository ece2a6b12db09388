import { createThemedStyles } from "../../context/theme";
import { useShowToast } from "../../context/toast";
import { LAYOUT, RADIUS, SPACING } from "../../design";
import FadeIn from "./FadeIn";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

export default function Toast({ action, message }) {
  const styles = useStyles();
  const showToast = useShowToast();

  function handleActionPress() {
    showToast(null);
    action.onPress();
  }

  return (
    <FadeIn offsetY={SPACING.sm} style={styles.toast}>
      <ThemedText color="onPrimary" style={styles.message} variant="rowTitle">
        {message}
      </ThemedText>
      {action ? (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <ThemedText color="onPrimary" style={styles.actionLabel} variant="bodyStrong">
            {action.label}
          </ThemedText>
        </Touchable>
      ) : null}
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    justifyContent: "center",
    minHeight: LAYOUT.minTouchTarget,
    paddingHorizontal: SPACING.md,
  },
  actionLabel: { textDecorationLine: "underline" },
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
