import { Area, Line, Scatter } from "victory-native";
import { useDateFormatter } from "../../context/locale";
import { formatCount, formatRate } from "../../utils/textFormats";
import { Chart, HighlightedPoint } from "../charts";
import { useLayoutMode } from "../ui";

const MAX_MONTHS_WITH_MONTH_LABELS = 18;
const SUMMARY_MONTH_COUNT = 12;
const X_PADDING_RATIO = 0.06;

/** months is the result of countOutcomesByMonth. */
export default function MonthlyChart({ months }) {
  const { formatDate } = useDateFormatter();
  const layoutMode = useLayoutMode();
  const xPadding = months.length * X_PADDING_RATIO;

  function describeMonth({ goodCount, loggedCount, month }) {
    const counts =
      loggedCount === 0
        ? "nothing logged"
        : `${formatCount(goodCount, "good day")} of ${loggedCount} logged`;

    return `${formatDate(month, "monthAndYear")}: ${counts}`;
  }

  return (
    <Chart
      data={months.map(({ goodRate }, index) => ({ x: index, y: goodRate }))}
      describeDatum={(index) => describeMonth(months[index])}
      formatY={formatRate}
      hint={describeMonth(months.findLast(({ loggedCount }) => loggedCount > 0))}
      name="monthly"
      renderMarks={renderMarks}
      summary={`Good-day rate by month. ${months.slice(-SUMMARY_MONTH_COUNT).map(describeMonth).join(". ")}.`}
      xDomain={[-xPadding, months.length - 1 + xPadding]}
      xTicks={listTicks(months, getMaxTickCount(layoutMode), formatDate)}
      yDomain={[0, 1]}
    />
  );
}

function renderMarks({ chartBounds, colors, points: { y: points }, selectedIndex }) {
  const isolatedPoints = points.filter(
    (_, index) => !hasValue(points[index - 1]) && !hasValue(points[index + 1])
  );

  return (
    <>
      <Area
        color={colors.good}
        curveType="monotoneX"
        opacity={0.13}
        points={points}
        y0={chartBounds.bottom}
      />
      <Line
        color={colors.good}
        curveType="monotoneX"
        points={points}
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={points.length > MAX_MONTHS_WITH_MONTH_LABELS ? 1.5 : 3}
      />
      <Scatter color={colors.good} points={isolatedPoints} radius={3.5} />
      <HighlightedPoint
        color={colors.good}
        point={points[selectedIndex] ?? points.findLast(hasValue)}
        ringColor={colors.surface}
      />
    </>
  );
}

function hasValue(point) {
  return typeof point?.y === "number";
}

function getMaxTickCount({ isCompact, isLargeText }) {
  if (isCompact && isLargeText) {
    return 2;
  }

  return isCompact || isLargeText ? 3 : 6;
}

/** Labels evenly spaced months or, for a long history, years, always including the last. */
function listTicks(months, maxTickCount, formatDate) {
  const usesYears = months.length > MAX_MONTHS_WITH_MONTH_LABELS;
  const candidates = months
    .map(({ month }, index) => ({ month, x: index }))
    .filter(({ month }) => !usesYears || month.endsWith("-01"));
  const step = Math.ceil(candidates.length / maxTickCount);

  return candidates
    .filter((_, index) => (candidates.length - 1 - index) % step === 0)
    .map(({ month, x }) => ({ label: formatDate(month, usesYears ? "year" : "shortMonth"), x }));
}
