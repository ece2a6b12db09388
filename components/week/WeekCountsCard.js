import { StyleSheet, View } from "react-native";
import { Card, layoutStyles, ThemedText } from "../ui";

const ROWS = [
  { countName: "goodCount", label: "Good" },
  { countName: "challengingCount", label: "Challenging" },
  { countName: "loggedCount", label: "Logged" },
];

/** The week's counts beside those of the week before, with no arrow or verdict. */
export default function WeekCountsCard({ counts, previousCounts }) {
  return (
    <Card>
      {ROWS.map(({ countName, label }) => (
        <View
          accessible
          aria-label={`${label}: ${counts[countName]}, week before: ${previousCounts[countName]}`}
          key={countName}
          role="group"
          style={layoutStyles.row}
        >
          <ThemedText style={styles.count} variant="metric">
            {counts[countName]}
          </ThemedText>
          <View style={[layoutStyles.fill, layoutStyles.splitRow]}>
            <ThemedText variant="rowTitle">{label}</ThemedText>
            <ThemedText
              color="secondaryText"
              style={styles.count}
              variant="footnote"
            >{`${previousCounts[countName]} the week before`}</ThemedText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { fontVariant: ["tabular-nums"] },
});
