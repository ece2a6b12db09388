import { Picker } from "@react-native-picker/picker";
import { useRef, useState } from "react";
import { Platform, View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS, SPACING, TYPOGRAPHY } from "../../design";
import ListRow from "./ListRow";
import { usePendingValue } from "./usePendingValue";

/**
 * A row that chooses one of options, each { label, value } with a string value, in the system's
 * picker: a dialog on Android, and a wheel under the row on iOS.
 */
export default function PickerRow({ icon, onChange, options, subtitle, title, value }) {
  const styles = useStyles();
  const pickerRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [displayedValue, requestChange] = usePendingValue(value, onChange);
  const rowProps = {
    icon,
    subtitle,
    title,
    value: options.find((option) => option.value === value).label,
  };
  const picker = (
    <Picker
      accessibilityLabel={title}
      itemStyle={styles.wheelItem}
      onValueChange={(nextValue) => requestChange(nextValue)}
      prompt={title}
      ref={pickerRef}
      selectedValue={displayedValue}
      style={styles.picker}
      testID={`${title} picker`}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (Platform.OS === "android") {
    return (
      <View>
        <ListRow {...rowProps} onPress={() => pickerRef.current.focus()} />
        <View aria-hidden style={styles.dialogAnchor}>
          {picker}
        </View>
      </View>
    );
  }

  return (
    <>
      <ListRow {...rowProps} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded ? picker : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialogAnchor: { inset: 0, opacity: 0, pointerEvents: "none", position: "absolute" },
  picker: {
    backgroundColor: colors.background,
    borderRadius: RADIUS.input,
    borderWidth: 0,
    color: colors.text,
    fontFamily: TYPOGRAPHY.rowTitle.fontFamily,
    marginBottom: SPACING.md,
    minHeight: LAYOUT.minTouchTarget,
    paddingHorizontal: SPACING.sm,
  },
  wheelItem: { color: colors.text, fontFamily: TYPOGRAPHY.rowTitle.fontFamily, fontSize: 19 },
}));
