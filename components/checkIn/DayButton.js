import { useDateFormatter } from "../../context/locale";
import { describeOutcome } from "../../utils/textFormats";
import { Touchable } from "../ui";

/** A button that opens day, named by its date and outcome. It is disabled for a future date. */
export default function DayButton({ children, day, onOpenDay, style }) {
  const { formatDate } = useDateFormatter();
  const dateLabel = formatDate(day.date, "weekdayAndDate");

  return (
    <Touchable
      aria-label={day.isFuture ? dateLabel : `${dateLabel}, ${describeOutcome(day.outcome)}`}
      disabled={day.isFuture}
      onPress={() => onOpenDay(day.date)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
