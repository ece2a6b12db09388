import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { SPACING } from "../../design";
import { selectStyles } from "./selectStyles";
import ThemedText from "./ThemedText";
import { useLayoutMode } from "./useLayoutMode";

/** Shows metrics, each { isMuted?, label, value }, side by side, or stacked with large text. */
export default function MetricGroup({ metrics }) {
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayoutMode();

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {metrics.map(({ isMuted, label, value }, index) => (
        <View
          accessible
          aria-label={`${label}: ${value}`}
          key={label}
          role="group"
          style={selectStyles(styles, {
            column: !isLargeText,
            divided: !isLargeText && index > 0,
            compactDivided: !isLargeText && index > 0 && isCompact,
          })}
        >
          <ThemedText
            color={isMuted ? "secondaryText" : "text"}
            variant={isCompact ? "sheetTitle" : "metric"}
          >
            {value}
          </ThemedText>
          <ThemedText color="secondaryText" variant={isCompact ? "caption" : "footnote"}>
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  compactDivided: { paddingLeft: SPACING.xs },
  divided: { borderLeftColor: colors.divider, borderLeftWidth: 1, paddingLeft: SPACING.md },
  row: { flexDirection: "row" },
  stack: { gap: SPACING.sm },
}));
