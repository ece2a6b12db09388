import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import ListRow from "./ListRow";
import SegmentedControl from "./SegmentedControl";

/** A ListRow with a SegmentedControl under it, which label names for screen readers. */
export default function ChoiceRow({
  detail,
  icon,
  label,
  onChange,
  options,
  subtitle,
  title,
  value,
}) {
  return (
    <View style={styles.row}>
      <ListRow icon={icon} subtitle={subtitle} title={title} value={detail} />
      <SegmentedControl
        label={label ?? title}
        onChange={onChange}
        options={options}
        value={value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
});
