import { WEIGHT_UNIT_OPTIONS } from "../../constants/weight";
import { ChoiceRow, ListGroup } from "../ui";

const OPTIONS = [{ label: "Skip", value: null }, ...WEIGHT_UNIT_OPTIONS];

/** unit is null while the weight log is skipped. */
export default function WeightUnitChoice({ onChange, unit }) {
  return (
    <ListGroup>
      <ChoiceRow
        icon="weight"
        label="Weight unit"
        onChange={onChange}
        options={OPTIONS}
        subtitle="Skip this if weighing doesn’t help you"
        title="Weight tracking"
        value={unit}
      />
    </ListGroup>
  );
}
