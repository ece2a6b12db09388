import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS } from "../../design";
import { Card, MetricGroup } from "../ui";

/** counts is the result of countOutcomes. */
export default function TotalsCard({ counts: { challengingCount, goodCount, loggedCount } }) {
  const styles = useStyles();

  return (
    <Card>
      <View style={styles.bar}>
        {goodCount > 0 ? <View style={[styles.segment, styles.good, { flex: goodCount }]} /> : null}
        {challengingCount > 0 ? (
          <View style={[styles.segment, styles.challenging, { flex: challengingCount }]} />
        ) : null}
      </View>
      <MetricGroup
        metrics={[
          { label: "Good days", value: goodCount },
          { label: "Challenging", value: challengingCount },
          { label: "Logged", value: loggedCount },
        ]}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", gap: 3 },
  challenging: { backgroundColor: colors.challenging },
  good: { backgroundColor: colors.good },
  segment: { borderRadius: RADIUS.pill, height: 10, minWidth: 10 },
}));
