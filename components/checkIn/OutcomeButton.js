import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { OUTCOME_LABELS } from "../../constants/outcomes";
import { useColors } from "../../context/theme";
import { OUTCOME_COLORS, RADIUS, SPACING } from "../../design";
import { DeferredMount, Icon, selectStyles, ThemedText, Touchable, useLayoutMode } from "../ui";
import ConfirmationAnimation from "./ConfirmationAnimation";
import LongPressArea from "./LongPressArea";

/**
 * onPress resolves to whether the outcome was saved. longPressAction, { label, onPress }, is
 * available while the button is selected.
 */
export default function OutcomeButton({ isSelected, isTall, longPressAction, onPress, outcome }) {
  const colors = useColors();
  const { isCompact, isLargeText } = useLayoutMode();
  const [isConfirmationPending, setIsConfirmationPending] = useState(false);
  const { accent, container, fill, onFill } = OUTCOME_COLORS[outcome];
  const availableAction = isSelected ? longPressAction : null;

  // Deselection unmounts the animation before its onFinish is called.
  useEffect(() => {
    if (isSelected) {
      return () => setIsConfirmationPending(false);
    }
  }, [isSelected]);

  async function handlePress() {
    setIsConfirmationPending(true);
    const isSuccess = await onPress();

    if (!isSuccess) {
      setIsConfirmationPending(false);
    }
  }

  return (
    // Without collapsable={false}, a change of zIndex would re-parent the focused native view.
    <View
      collapsable={false}
      style={selectStyles(styles, { selected: isSelected, sideBySide: !isLargeText })}
    >
      <Touchable
        accessibilityActions={
          availableAction ? [{ label: availableAction.label, name: "longpress" }] : []
        }
        accessibilityState={{ selected: isSelected }}
        onAccessibilityAction={availableAction?.onPress}
        onPress={handlePress}
        style={[
          selectStyles(styles, "button", { compact: isCompact, tall: isTall && !isCompact }),
          { backgroundColor: colors[isSelected ? fill : container] },
        ]}
      >
        <View style={styles.icons}>
          <Icon color={isSelected ? onFill : accent} name={outcome} size={isTall ? 32 : 26} />
          {isSelected ? (
            <DeferredMount>
              <Icon color={onFill} name="checkCircle" size={24} />
            </DeferredMount>
          ) : null}
        </View>
        <ThemedText
          color={isSelected ? onFill : "text"}
          style={isCompact && styles.compactLabel}
          variant="heading"
        >
          {OUTCOME_LABELS[outcome]}
        </ThemedText>
        {availableAction ? (
          <DeferredMount>
            <LongPressArea onLongPress={availableAction.onPress} testId={`${outcome}-long-press`} />
          </DeferredMount>
        ) : null}
      </Touchable>
      {/* isSelected follows the committed state, so a failed save plays no animation. */}
      {isConfirmationPending && isSelected ? (
        <DeferredMount>
          <ConfirmationAnimation
            onFinish={() => setIsConfirmationPending(false)}
            outcome={outcome}
          />
        </DeferredMount>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.outcomeButton,
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: "space-between",
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  compact: { paddingLeft: SPACING.sm },
  compactLabel: { fontSize: 14 },
  icons: { flexDirection: "row", justifyContent: "space-between", paddingRight: SPACING.md },
  // Keeps the animation above the other button.
  selected: { zIndex: 1 },
  sideBySide: { flex: 1 },
  tall: { minHeight: 132 },
});
