import { useDateFormatter } from "../../context/locale";
import { countDaysBetween } from "../../utils/localDates";
import { formatWeight, formatWeightChange } from "../../utils/weightUnits";
import { Card, MetricRow } from "../ui";
import WeightChart from "./WeightChart";

const MAX_DAYS_WITHOUT_YEAR = 330;

/** points, from calculateTrendPoints, is not empty. */
export default function WeightSummaryCard({ points, today, unit }) {
  const { formatDate } = useDateFormatter();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  const dateFormat =
    countDaysBetween(firstPoint.date, today) > MAX_DAYS_WITHOUT_YEAR
      ? "shortMonthAndYear"
      : "shortMonthAndDay";

  return (
    <Card>
      <MetricRow
        metrics={[
          { label: "Latest", value: formatWeight(lastPoint.valueKg, unit) },
          {
            label: `Since ${formatDate(firstPoint.date, dateFormat)}`,
            value:
              points.length === 1
                ? "—"
                : formatWeightChange(firstPoint.valueKg, lastPoint.valueKg, unit),
          },
        ]}
      />
      <WeightChart dateFormat={dateFormat} points={points} unit={unit} />
    </Card>
  );
}
