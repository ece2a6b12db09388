import { useDateFormatter } from "../../context/locale";
import { countDaysBetween } from "../../utils/localDates";
import { formatWeight, formatWeightChange } from "../../utils/weightUnits";
import { Card, MetricGroup } from "../ui";
import WeightChart from "./WeightChart";

const MAX_DAYS_WITHOUT_YEAR = 330;

/** entries and points, from summarizeWeight, are not empty. */
export default function WeightSummaryCard({ entries, points, today, unit }) {
  const { formatDate } = useDateFormatter();
  const firstEntry = entries[0];
  const lastEntry = entries.at(-1);
  const dateFormat =
    countDaysBetween(firstEntry.date, today) > MAX_DAYS_WITHOUT_YEAR
      ? "shortMonthAndYear"
      : "shortMonthAndDay";

  return (
    <Card>
      <MetricGroup
        metrics={[
          { label: "Latest", value: formatWeight(lastEntry.valueKg, unit) },
          {
            label: `Since ${formatDate(firstEntry.date, dateFormat)}`,
            value:
              entries.length === 1
                ? "—"
                : formatWeightChange(firstEntry.valueKg, lastEntry.valueKg, unit),
          },
        ]}
      />
      <WeightChart dateFormat={dateFormat} points={points} unit={unit} />
    </Card>
  );
}
