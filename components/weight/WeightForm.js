import { StyleSheet, View } from "react-native";
import { LAYOUT, SPACING, TYPOGRAPHY } from "../../design";
import { Button, DateTimeRow, ErrorMessage, ListGroup, TextField, ThemedText } from "../ui";
import { useEntryDateFormat } from "./useEntryDateFormat";

const MAX_INPUT_LENGTH = 12;

/** form is the result of useWeightForm. */
export default function WeightForm({ form }) {
  const { date, errors, isNew, removeEntry, setDate, setText, submitForm, text, today, unit } =
    form;
  const formatEntryDate = useEntryDateFormat(today);

  return (
    <>
      <View style={styles.field}>
        <TextField
          autoFocus={isNew}
          hasError={Boolean(errors.value)}
          inputMode="decimal"
          label={`Weight in ${unit}`}
          maxFontSizeMultiplier={LAYOUT.maxDisplayFontScale}
          maxLength={MAX_INPUT_LENGTH}
          onChangeText={setText}
          returnKeyType="done"
          style={styles.input}
          value={text}
        />
        <ThemedText aria-hidden color="secondaryText" style={styles.unit} variant="heading">
          {unit}
        </ThemedText>
      </View>
      <ErrorMessage message={errors.value} />
      <ListGroup>
        <DateTimeRow
          icon="calendar"
          maximumDate={today}
          mode="date"
          onChange={setDate}
          title="Date"
          value={date}
          valueLabel={formatEntryDate(date)}
        />
      </ListGroup>
      <ErrorMessage message={errors.date} />
      <Button label="Save" onPress={submitForm} />
      {isNew ? null : <Button label="Delete entry" onPress={removeEntry} variant="plain" />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: {
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: 40,
    paddingRight: 64,
    paddingVertical: SPACING.xs,
  },
  unit: { pointerEvents: "none", position: "absolute", right: SPACING.md },
});
