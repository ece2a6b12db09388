import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { MIN_DATE } from "../utils/localDates";

// A time uses UTC, where every time of day exists.
const TIME_CONVERTER = {
  timeZoneName: "UTC",
  fromInstant: (instant) => instant.toISOString().slice(11, 16),
  toInstant: (time) => new Date(`2000-01-01T${time}:00Z`),
};

/**
 * The system picker, shown while mounted: wheels on iOS, a dialog on Android. mode is "date" for a
 * "YYYY-MM-DD" value or "time" for "HH:mm". onClose is called when the dialog closes.
 */
export default function DateTimePicker({
  clock,
  colorScheme,
  maximumDate,
  mode,
  onChange,
  onClose,
  uses24HourClock,
  value,
}) {
  const { fromInstant, timeZoneName, toInstant } =
    mode === "date" ? createDateConverter(clock) : TIME_CONVERTER;
  const pickerProps = {
    maximumDate: maximumDate && clock.getInstant({ date: maximumDate, time: "23:59" }),
    minimumDate: mode === "date" ? toInstant(MIN_DATE) : undefined,
    mode,
    onValueChange: (_event, instant) => onChange(fromInstant(instant)),
    timeZoneName,
    value: toInstant(value),
  };

  if (Platform.OS === "android") {
    return (
      <AndroidDialog {...pickerProps} is24Hour={uses24HourClock ?? undefined} onClose={onClose} />
    );
  }

  return <NativePicker {...pickerProps} display="spinner" themeVariant={colorScheme} />;
}

// A date cannot use UTC, because Android applies maximumDate in the device's time zone. That zone
// comes from clock: on Hermes, the local fields of a Date keep the zone of app launch.
function createDateConverter(clock) {
  return {
    fromInstant: (instant) => clock.getLocalTime(instant).date,
    toInstant: (date) => clock.getInstant({ date, time: "12:00" }),
  };
}

function AndroidDialog({ mode, onClose, onValueChange, ...dialogProps }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...dialogProps,
      mode,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (event, instant) => {
        onValueChange(event, instant);
        onClose();
      },
    })
  );

  useEffect(() => {
    openDialog();

    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
