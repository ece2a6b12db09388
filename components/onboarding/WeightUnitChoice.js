import { StyleSheet, View } from "react-native";
import { WEIGHT_UNIT_OPTIONS } from "../../constants/weight";
import { SPACING } from "../../design";
import { ListGroup, ListRow, SegmentedControl } from "../ui";

const OPTIONS = [{ label: "Skip", value: null }, ...WEIGHT_UNIT_OPTIONS];

/** unit is null while the weight log is skipped. */
export default function WeightUnitChoice({ onChange, unit }) {
  return (
    <ListGroup>
      <View style={styles.content}>
        <ListRow
          icon="weight"
          subtitle="Skip this if weighing doesn’t help you"
          title="Weight log"
        />
        <SegmentedControl label="Weight unit" onChange={onChange} options={OPTIONS} value={unit} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
});
