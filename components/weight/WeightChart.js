import { Line, Scatter } from "victory-native";
import { useDateFormatter } from "../../context/locale";
import { formatCount } from "../../utils/textFormats";
import { calculateWeightAxis } from "../../utils/weightSummary";
import { convertFromKg, formatWeight } from "../../utils/weightUnits";
import { Chart, HighlightedPoint } from "../charts";

const MAX_POINTS_WITH_DOTS = 45;
const X_PADDING_RATIO = 0.04;

/** points, from calculateTrendPoints, is not empty. dateFormat names the format of the x labels. */
export default function WeightChart({ dateFormat, points, unit }) {
  const { formatDate } = useDateFormatter();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  const xPadding = Math.max(1, lastPoint.epochDay - firstPoint.epochDay) * X_PADDING_RATIO;

  function describePoint({ date, valueKg }) {
    return `${formatWeight(valueKg, unit)} on ${formatDate(date, "shortDate")}`;
  }

  function createTick({ date, epochDay }, alignment) {
    return { alignment, label: formatDate(date, dateFormat), x: epochDay };
  }

  return (
    <Chart
      data={points.map(({ epochDay, trendKg, valueKg }) => ({
        trendY: convertFromKg(trendKg, unit),
        x: epochDay,
        y: convertFromKg(valueKg, unit),
      }))}
      describeDatum={(index) => describePoint(points[index])}
      formatY={String}
      hint={
        points.length === 1
          ? "A trend line appears with a second day."
          : "The bold line is your trend. Daily ups and downs are normal."
      }
      name="weight"
      renderMarks={renderMarks}
      summary={`Weight on ${formatCount(points.length, "day")}, from ${describePoint(firstPoint)} to ${describePoint(lastPoint)}. The trend is at ${formatWeight(lastPoint.trendKg, unit)}.`}
      xDomain={[firstPoint.epochDay - xPadding, lastPoint.epochDay + xPadding]}
      xTicks={
        points.length === 1
          ? [createTick(firstPoint, "center")]
          : [createTick(firstPoint, "start"), createTick(lastPoint, "end")]
      }
      yDomain={calculateWeightAxis(points, unit)}
    />
  );
}

function renderMarks({ colors, points, selectedIndex }) {
  const highlightedPoint = points.y.length === 1 ? points.y[0] : points.y[selectedIndex];

  return (
    <>
      <Line
        color={colors.outline}
        opacity={0.55}
        points={points.y}
        strokeJoin="round"
        strokeWidth={1}
      />
      {points.y.length <= MAX_POINTS_WITH_DOTS ? (
        <Scatter color={colors.outline} points={points.y} radius={3} />
      ) : null}
      <Line
        color={colors.text}
        curveType="monotoneX"
        points={points.trendY}
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={3}
      />
      {highlightedPoint ? (
        <HighlightedPoint color={colors.text} point={highlightedPoint} ringColor={colors.surface} />
      ) : null}
    </>
  );
}
