import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS, SPACING } from "../../design";
import { selectStyles } from "./selectStyles";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { useLayoutMode } from "./useLayoutMode";

/** Chooses one of options, each { label, value }. label names the group for screen readers. */
export default function SegmentedControl({ label, onChange, options, value }) {
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayoutMode();
  const isUnanswered = options.every((option) => option.value !== value);

  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            aria-checked={isSelected}
            key={option.label}
            onPress={() => onChange(option.value)}
            role="radio"
            style={selectStyles(styles, "segment", { equalWidth: !isLargeText && !isCompact })}
          >
            <View
              style={selectStyles(styles, "indicator", {
                selected: isSelected,
                unanswered: isUnanswered,
              })}
            >
              <ThemedText
                color={isSelected || isUnanswered ? "text" : "secondaryText"}
                isCentered
                variant="label"
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  equalWidth: { flexBasis: 0 },
  indicator: {
    borderRadius: RADIUS.input - SPACING.xxs,
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACING.xxs,
  },
  segment: { flexGrow: 1, minHeight: LAYOUT.minTouchTarget, padding: SPACING.xxs },
  selected: { backgroundColor: colors.selectedSegment },
  track: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.input,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  // The border takes its width from the padding, so the first choice resizes nothing.
  unanswered: { borderColor: colors.outline, borderWidth: 1, padding: SPACING.xxs - 1 },
}));
