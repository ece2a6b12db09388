import { StyleSheet, View } from "react-native";
import { OUTCOMES, SHORT_OUTCOME_LABELS, UNLOGGED_LABEL } from "../../constants/outcomes";
import { SPACING } from "../../design";
import { ThemedText } from "../ui";

/** renderMarker(outcome) returns the marker for an outcome, or for null (unlogged). */
export default function OutcomeLegend({ renderMarker }) {
  return (
    <View aria-hidden style={styles.legend}>
      {[...OUTCOMES, null].map((outcome) => (
        <View key={outcome} style={styles.item}>
          {renderMarker(outcome)}
          <ThemedText color="secondaryText" variant="caption">
            {SHORT_OUTCOME_LABELS[outcome] ?? UNLOGGED_LABEL}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: "center", flexDirection: "row", gap: SPACING.xxs },
  legend: {
    columnGap: SPACING.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    paddingBottom: SPACING.xs,
  },
});
