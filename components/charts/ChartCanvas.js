import { CartesianChart } from "victory-native";
import { useColors } from "../../context/theme";
import { normalizeValue, PLOT_HEIGHT, PLOT_PADDING } from "./chartGeometry";

const PADDING = { bottom: PLOT_PADDING, top: PLOT_PADDING };
const HIDDEN_AXIS = { labelOffset: 0, lineWidth: 0, tickCount: 0 };
const Y_KEYS = ["y", "trendY"];

/** Draws the marks of a Chart. */
export default function ChartCanvas({ data, renderMarks, width, xDomain, yDomain }) {
  const colors = useColors();
  // victory-native rounds the y domain outwards, which would move the marks off the grid lines.
  const normalizedData = data.map(({ trendY = null, x, y }) => ({
    trendY: trendY === null ? null : normalizeValue(trendY, yDomain),
    x,
    y: y === null ? null : normalizeValue(y, yDomain),
  }));

  return (
    <CartesianChart
      data={normalizedData}
      domain={{ x: xDomain, y: [0, 1] }}
      explicitSize={{ height: PLOT_HEIGHT, width }}
      padding={PADDING}
      // Children are clipped to the domain, which would halve a dot at 0% or 100%.
      renderOutside={({ chartBounds, points }) => renderMarks({ chartBounds, colors, points })}
      xAxis={HIDDEN_AXIS}
      xKey="x"
      yAxis={[HIDDEN_AXIS]}
      yKeys={Y_KEYS}
    >
      {() => null}
    </CartesianChart>
  );
}
