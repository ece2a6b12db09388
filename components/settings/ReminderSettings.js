import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { SPACING } from "../../design";
import { Button, DateTimeRow, ErrorMessage, ListGroup, SwitchRow } from "../ui";

const DAY_NAMES_BY_OFFSET = ["today", "tomorrow"];

/** reminder is the result of useReminderSettings. */
export default function ReminderSettings({ reminder, title }) {
  const { formatTime } = useDateFormatter();
  const { daysUntilNext, isBlocked, isEnabled, openSystemSettings, setEnabled, setTime, time } =
    reminder;
  const dayName = DAY_NAMES_BY_OFFSET[daysUntilNext] ?? `in ${daysUntilNext} days`;

  return (
    <ListGroup title={title}>
      <SwitchRow
        icon="bell"
        isOn={isEnabled}
        onChange={setEnabled}
        subtitle={
          isEnabled
            ? `Next: ${dayName} around ${formatTime(time)}`
            : "Quiet on days you have checked in"
        }
        title="Daily reminder"
      />
      {isEnabled ? (
        <DateTimeRow
          icon="clock"
          mode="time"
          onChange={setTime}
          title="Time"
          value={time}
          valueLabel={formatTime(time)}
        />
      ) : null}
      {isBlocked ? (
        <View style={styles.hint}>
          <ErrorMessage
            color="secondaryText"
            message="Lovage couldn’t set the reminder. Allow its notifications in your phone’s settings, then turn the reminder on again."
          />
          <Button isPill label="Open settings" onPress={openSystemSettings} variant="secondary" />
        </View>
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.sm, paddingBottom: SPACING.md, paddingTop: SPACING.sm },
});
