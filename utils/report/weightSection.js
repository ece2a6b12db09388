import { calculateWeightAxis } from "../weightSummary";
import { convertFromKg, formatWeight, formatWeightChange } from "../weightUnits";
import { renderMetrics } from "./figureSections";
import { html } from "./html";
import { PAGE_LAYOUT } from "./pageLayout";

const CHART_HEIGHT = 116;
const PLOT = { bottom: 98, left: 44, right: PAGE_LAYOUT.contentWidth - 4, top: 14 };

export function renderWeight({ points, unit }, { formatDate }) {
  const first = points[0];
  const last = points.at(-1);
  const [firstMetric, lastMetric] = [first, last].map(({ date, valueKg }) => ({
    label: formatDate(date, "shortDate"),
    value: formatWeight(valueKg, unit),
  }));

  if (points.length === 1) {
    return html`<section>
      <h2>Weight</h2>
      ${renderMetrics([firstMetric])}
    </section>`;
  }

  return html`<section>
    <h2>Weight <span class="caption">Dots are entries; the line is their smoothed trend</span></h2>
    ${renderMetrics([
      firstMetric,
      lastMetric,
      { label: "Change", value: formatWeightChange(first.valueKg, last.valueKg, unit) },
      { label: "Days with an entry", value: points.length },
    ])}
    <svg class="chart" viewBox="0 0 ${PAGE_LAYOUT.contentWidth} ${CHART_HEIGHT}">
      ${renderPlot(points, unit)}
      <text x="${PLOT.left}" y="${CHART_HEIGHT - 3}">${firstMetric.label}</text>
      <text text-anchor="end" x="${PLOT.right}" y="${CHART_HEIGHT - 3}">${lastMetric.label}</text>
    </svg>
  </section>`;
}

function renderPlot(points, unit) {
  const [min, max] = calculateWeightAxis(points, unit);
  const firstDay = points[0].epochDay;
  const daySpan = points.at(-1).epochDay - firstDay;
  const getX = ({ epochDay }) =>
    PLOT.left + ((epochDay - firstDay) / daySpan) * (PLOT.right - PLOT.left);
  const getY = (value) => PLOT.bottom - ((value - min) / (max - min)) * (PLOT.bottom - PLOT.top);

  const gridLines = [min, (min + max) / 2, max].map(
    (value) =>
      html`<text dy="0.35em" y="${getY(value)}">${value} ${unit}</text>
        <path d="M${PLOT.left} ${getY(value)}H${PLOT.right}" />`
  );
  const dots = points.map(
    (point) =>
      html`<circle cx="${getX(point)}" cy="${getY(convertFromKg(point.valueKg, unit))}" r="1.8" />`
  );
  const trend = points.map((point) => `${getX(point)},${getY(convertFromKg(point.trendKg, unit))}`);

  return html`${gridLines}${dots}<polyline points="${trend.join(" ")}" />`;
}
