import { StyleSheet } from "react-native";
import { SPACING } from "../../design";
import { Card, PeriodSwitcher } from "../ui";
import OutcomeLegend from "./OutcomeLegend";

/** A PeriodSwitcher, which takes the remaining props, above a legend. */
export default function PeriodCard({ renderMarker, ...switcherProps }) {
  return (
    <Card style={styles.card}>
      <PeriodSwitcher {...switcherProps} />
      <OutcomeLegend renderMarker={renderMarker} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xs },
});
