import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS, SPACING } from "../../design";
import Icon from "./Icon";
import { selectStyles } from "./selectStyles";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const LABEL_COLORS_BY_VARIANT = {
  danger: "onPrimary",
  plain: "secondaryText",
  primary: "onPrimary",
  secondary: "text",
  surface: "text",
};

/** A full-width button or, with isPill, one that is as wide as its label. */
export default function Button({
  icon,
  isDisabled = false,
  isPill = false,
  label,
  onPress,
  variant = "primary",
}) {
  const styles = useStyles();
  const labelColor = LABEL_COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={selectStyles(styles, "button", variant, { disabled: isDisabled, pill: isPill })}
    >
      {icon ? <Icon color={labelColor} name={icon} size={18} /> : null}
      <ThemedText
        color={labelColor}
        isCentered
        style={styles.label}
        variant={isPill ? "label" : "bodyStrong"}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: RADIUS.button,
    flexDirection: "row",
    gap: SPACING.xs,
    justifyContent: "center",
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  danger: { backgroundColor: colors.danger },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  pill: { borderRadius: RADIUS.sheet, minHeight: LAYOUT.minTouchTarget },
  plain: { minHeight: LAYOUT.minTouchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  surface: { backgroundColor: colors.surface },
}));
