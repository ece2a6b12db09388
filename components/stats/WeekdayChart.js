import { Bar } from "victory-native";
import { useDateFormatter } from "../../context/locale";
import { formatCount, formatRate, getWeekdayName } from "../../utils/textFormats";
import { Chart } from "../charts";
import { useLayoutMode } from "../ui";

const MIN_DAYS_FOR_SOLID_BAR = 4;
const MUTED_OPACITY = 0.4;
const BAR_WIDTH_RATIO = 0.1;
const BAR_RADIUS = 7;
// Tells a rate of 0% from a weekday without check-ins, which has no bar.
const MIN_BAR_HEIGHT = 3;

/** weekdays is the result of countOutcomesByWeekday. */
export default function WeekdayChart({ weekdays }) {
  const { formatWeekday } = useDateFormatter();
  const { isCompact, isLargeText } = useLayoutMode();
  const labelFormat = isCompact || isLargeText ? "narrowWeekday" : "shortWeekday";

  function renderMarks({ chartBounds, colors, points, selectedIndex }) {
    return points.y.map((point, index) =>
      point.y === null ? null : (
        <Bar
          barWidth={(chartBounds.right - chartBounds.left) * BAR_WIDTH_RATIO}
          chartBounds={chartBounds}
          color={index === selectedIndex ? colors.primary : colors.good}
          key={index}
          opacity={isMuted(weekdays[index]) ? MUTED_OPACITY : 1}
          points={[{ ...point, y: Math.min(point.y, chartBounds.bottom - MIN_BAR_HEIGHT) }]}
          roundedCorners={{ topLeft: BAR_RADIUS, topRight: BAR_RADIUS }}
        />
      )
    );
  }

  return (
    <Chart
      data={weekdays.map(({ goodRate }, index) => ({ x: index, y: goodRate }))}
      describeDatum={(index) => describeWeekday(weekdays[index])}
      formatY={formatRate}
      hint={
        weekdays.some(isMuted)
          ? "Pale bars have fewer than four days behind them. Touch a bar for its counts."
          : "Touch a bar for its counts."
      }
      name="weekday"
      renderMarks={renderMarks}
      summary={`Good-day rate by weekday. ${weekdays.map(describeWeekday).join(". ")}.`}
      xDomain={[-0.5, weekdays.length - 0.5]}
      xTicks={weekdays.map(({ weekday }, index) => ({
        label: formatWeekday(weekday, labelFormat),
        x: index,
      }))}
      yDomain={[0, 1]}
    />
  );
}

function isMuted({ loggedCount }) {
  return loggedCount > 0 && loggedCount < MIN_DAYS_FOR_SOLID_BAR;
}

function describeWeekday({ goodCount, loggedCount, weekday }) {
  const name = getWeekdayName(weekday);

  if (loggedCount === 0) {
    return `No ${name}s logged yet`;
  }

  return `${goodCount} of ${formatCount(loggedCount, name)} ${goodCount === 1 ? "was" : "were"} good`;
}
