import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useLocale } from "../../context/locale";
import { useServices } from "../../context/services";
import { useActiveColorScheme } from "../../context/theme";
import ListRow from "./ListRow";

/** A row that shows valueLabel and opens services.DateTimePicker with the remaining props. */
export default function DateTimeRow({ icon, title, valueLabel, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useLocale();
  const colorScheme = useActiveColorScheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <>
      <ListRow
        icon={icon}
        isExpanded={isOpen}
        onPress={togglePicker}
        title={title}
        value={valueLabel}
      />
      {isOpen ? (
        <View style={styles.picker}>
          <DateTimePicker
            {...pickerProps}
            colorScheme={colorScheme}
            onClose={() => setIsOpen(false)}
            uses24HourClock={uses24HourClock}
          />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: "center" },
});
