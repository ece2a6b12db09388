import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS, SPACING } from "../../design";
import Icon from "./Icon";
import { selectStyles } from "./selectStyles";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** A toggle in the shape of a pill. */
export default function Chip({ isSelected, label, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-checked={isSelected}
      onPress={onPress}
      role="checkbox"
      style={selectStyles(styles, "chip", { selected: isSelected })}
    >
      {isSelected ? <Icon color="onPrimary" name="check" size={15} strokeWidth={2.6} /> : null}
      <ThemedText color={isSelected ? "onPrimary" : "text"} style={styles.label} variant="label">
        {label}
      </ThemedText>
    </Touchable>
  );
}

// The icon takes its width from the padding, so a tap never reflows the neighboring chips.
const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: "center",
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.sheet,
    flexDirection: "row",
    gap: 3,
    maxWidth: "100%",
    minHeight: LAYOUT.minTouchTarget,
    paddingHorizontal: 19,
    paddingVertical: SPACING.xxs,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary, paddingLeft: 8, paddingRight: 12 },
}));
