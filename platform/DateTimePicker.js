import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { formatLocalDate } from "../utils/localDates";

// On Hermes, the local fields of a Date keep the time zone of app launch. Times avoid them by
// using UTC. Dates cannot, because Android applies maximumDate in the device's zone, so they use
// local noon, which is the same date in any zone less than 12 hours away.
const CONVERTERS_BY_MODE = {
  date: {
    fromInstant: (instant) =>
      formatLocalDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate()),
    toInstant: (date) => new Date(`${date}T12:00:00`),
  },
  time: {
    timeZoneName: "UTC",
    fromInstant: (instant) => instant.toISOString().slice(11, 16),
    toInstant: (time) => new Date(`2000-01-01T${time}:00Z`),
  },
};

/**
 * The system picker, shown while mounted: wheels on iOS, a dialog on Android. mode is "date" for a
 * "YYYY-MM-DD" value or "time" for "HH:mm". onClose is called when the dialog closes.
 */
export default function DateTimePicker({
  colorScheme,
  maximumDate,
  mode,
  onChange,
  onClose,
  uses24HourClock,
  value,
}) {
  const { fromInstant, timeZoneName, toInstant } = CONVERTERS_BY_MODE[mode];
  const pickerProps = {
    maximumDate: maximumDate && new Date(`${maximumDate}T23:59:59`),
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
