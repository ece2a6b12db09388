import { StyleSheet, Switch } from "react-native";
import { useColors } from "../../context/theme";
import ListRow from "./ListRow";
import { usePendingValue } from "./usePendingValue";

export default function SwitchRow({ isOn, onChange, title, ...rowProps }) {
  const colors = useColors();
  const [displayedValue, requestChange] = usePendingValue(isOn, onChange);

  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          accessibilityLabel={title}
          ios_backgroundColor={colors.outline}
          onValueChange={requestChange}
          style={styles.control}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.outline, true: colors.switchTrack }}
          value={displayedValue}
        />
      }
      title={title}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: "center" },
});
