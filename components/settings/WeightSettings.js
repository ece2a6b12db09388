import { WEIGHT_UNIT_OPTIONS } from "../../constants/weight";
import { ListGroup, PickerRow, SwitchRow } from "../ui";

export default function WeightSettings({ weight: { isEnabled, setEnabled, setUnit, unit } }) {
  return (
    <ListGroup title="Weight">
      <SwitchRow
        icon="weight"
        isOn={isEnabled}
        onChange={setEnabled}
        subtitle={isEnabled ? "Find it under Stats" : "Hidden, and any entries are kept"}
        title="Weight tracking"
      />
      {isEnabled ? (
        <PickerRow
          icon="ruler"
          onChange={setUnit}
          options={WEIGHT_UNIT_OPTIONS}
          title="Unit"
          value={unit}
        />
      ) : null}
    </ListGroup>
  );
}
