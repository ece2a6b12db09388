import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS } from "../../design";
import Icon from "./Icon";
import { selectStyles } from "./selectStyles";
import Touchable from "./Touchable";

/** An icon-only button. variant is "plain", "primary", "secondary" or "surface". */
export default function CircleButton({
  icon,
  isDisabled = false,
  label,
  onPress,
  variant = "plain",
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={selectStyles(styles, "button", variant, { disabled: isDisabled })}
    >
      <Icon color={variant === "primary" ? "onPrimary" : "text"} name={icon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: RADIUS.pill,
    height: LAYOUT.minTouchTarget,
    justifyContent: "center",
    width: LAYOUT.minTouchTarget,
  },
  disabled: { opacity: 0.3 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  surface: { backgroundColor: colors.surface },
}));
