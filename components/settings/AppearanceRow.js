import { PickerRow } from "../ui";

const OPTIONS = [
  { label: "System", value: "system" },
  { label: "Light", value: "light" },
  { label: "Dark", value: "dark" },
];

export default function AppearanceRow({ appearance: { mode, setMode } }) {
  return (
    <PickerRow
      icon="appearance"
      onChange={setMode}
      options={OPTIONS}
      title="Appearance"
      value={mode}
    />
  );
}
