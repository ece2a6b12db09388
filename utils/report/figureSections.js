import { UNLOGGED_LABEL } from "../../constants/outcomes";
import { formatGoodShare } from "../patternText";
import { formatCount, formatRate } from "../textFormats";
import { html } from "./html";
import { listPatternSentences } from "./reportText";

const MAX_TAG_COUNT = 7;

/** Each of metrics is { label, value }. */
export function renderMetrics(metrics) {
  return html`<div class="metrics">
    ${metrics.map(({ label, value }) => html`<p><strong>${value}</strong> ${label}</p>`)}
  </div>`;
}

export function renderTotals({ counts, dayCount }) {
  return renderMetrics([
    { label: `Good-day rate (${formatGoodShare(counts)})`, value: formatRate(counts.goodRate) },
    { label: "Good days", value: counts.goodCount },
    { label: "Challenging days", value: counts.challengingCount },
    { label: `Logged, of ${formatCount(dayCount, "day")}`, value: counts.loggedCount },
  ]);
}

export function renderWeekdays({ weekdays }, { formatWeekday }) {
  const rows = weekdays.map(
    (counts) =>
      html`<div class="row">
        <span class="weekday">${formatWeekday(counts.weekday, "shortWeekday")}</span>
        <span class="fill">${counts.goodRate === null ? null : renderBar(counts.goodRate)}</span>
        <b class="rate">${formatRate(counts.goodRate)}</b>
        <span class="count"
          >${counts.loggedCount > 0 ? formatGoodShare(counts) : UNLOGGED_LABEL}</span
        >
      </div>`
  );

  return html`<section>
    <h2>Good days by weekday</h2>
    ${rows}
  </section>`;
}

export function renderTags({ tags }) {
  if (tags.length === 0) {
    return html`<section>
      <h2>Tags</h2>
      <p>No days were tagged in this period.</p>
    </section>`;
  }

  const title =
    tags.length > MAX_TAG_COUNT ? `Top ${MAX_TAG_COUNT} of ${tags.length} tags` : "Tags";
  const rows = tags.slice(0, MAX_TAG_COUNT).map(
    ({ challengingCount, goodCount, name }) =>
      html`<div class="row">
        <span class="fill">${name}</span>
        <span class="rate">${goodCount}</span>
        <span class="count">${challengingCount}</span>
      </div>`
  );

  return html`<section>
    <h2>
      <span class="fill">${title}</span>
      <span class="caption rate">Good</span>
      <span class="caption count">Challenging</span>
    </h2>
    ${rows}
  </section>`;
}

export function renderPatterns({ patterns }) {
  return html`<section>
    <h2>Patterns <span class="caption">What went together, not what caused it</span></h2>
    <ul>
      ${listPatternSentences(patterns).map((sentence) => html`<li>${sentence}</li>`)}
    </ul>
  </section>`;
}

function renderBar(rate) {
  return html`<svg height="7" width="100%">
    <rect class="track" height="7" rx="3.5" width="100%" />
    <rect class="good" height="7" rx="3.5" width="${formatRate(rate)}" />
  </svg>`;
}
