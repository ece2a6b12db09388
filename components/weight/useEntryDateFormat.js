import { useDateFormatter } from "../../context/locale";
import { addDays, getYear } from "../../utils/localDates";

/** Returns a function that names a date relative to today, with its year only when that differs. */
export function useEntryDateFormat(today) {
  const { formatDate } = useDateFormatter();

  return function formatEntryDate(date) {
    if (date === today) {
      return "Today";
    }

    if (date === addDays(today, -1)) {
      return "Yesterday";
    }

    return formatDate(date, getYear(date) === getYear(today) ? "shortWeekdayAndDate" : "shortDate");
  };
}
