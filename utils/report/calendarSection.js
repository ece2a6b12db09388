import { OUTCOMES, SHORT_OUTCOME_LABELS, UNLOGGED_LABEL } from "../../constants/outcomes";
import { buildDayMarkPaths, getCellCenter, MARK_CELL_SIZE } from "../dayMarkPaths";
import { DAYS_PER_WEEK, getDayOfMonth, listWeekdays } from "../localDates";
import { formatGoodShare } from "../patternText";
import { html } from "./html";

const MAX_COLUMN_COUNT = 7;
const MAX_MONTHS_WITH_DAY_NUMBERS = 4;

export function renderCalendar({ locale, months }, { formatDate, formatWeekday }) {
  const columnCount = Math.min(months.length, MAX_COLUMN_COUNT);
  const hasDayNumbers = months.length <= MAX_MONTHS_WITH_DAY_NUMBERS;
  const weekdayLabels = listWeekdays(locale.firstWeekday).map((weekday, columnIndex) =>
    renderCellText(formatWeekday(weekday, "narrowWeekday"), { columnIndex, rowIndex: -1 })
  );

  function renderMonth({ counts, month, weeks }) {
    // The weekday labels are in row -1.
    const viewBox = [0, -1, DAYS_PER_WEEK, weeks.length + 1].map(
      (cellCount) => cellCount * MARK_CELL_SIZE
    );

    return html`<div>
      <h3>${formatDate(month, "shortMonthAndYear")}</h3>
      <p class="caption">
        ${counts.loggedCount > 0 ? `${formatGoodShare(counts)} good` : "No check-ins"}
      </p>
      <svg font-size="${hasDayNumbers ? 4.4 : 7}" viewBox="${viewBox.join(" ")}">
        ${weekdayLabels}${renderMarks(weeks)}${hasDayNumbers ? renderDayNumbers(weeks) : null}
      </svg>
    </div>`;
  }

  return html`<section>
    <h2>Calendar <span class="legend">${[...OUTCOMES, null].map(renderOutcomeLabel)}</span></h2>
    <div class="months" style="grid-template-columns: repeat(${columnCount}, minmax(0, 210px))">
      ${months.map(renderMonth)}
    </div>
  </section>`;
}

/** Renders the mark and the name of outcome, which is null for an unlogged date. */
export function renderOutcomeLabel(outcome) {
  return html`<span class="outcome">
    <svg viewBox="0 0 ${MARK_CELL_SIZE} ${MARK_CELL_SIZE}">${renderMarks([[{ outcome }]])}</svg>
    ${outcome ? SHORT_OUTCOME_LABELS[outcome] : UNLOGGED_LABEL}
  </span>`;
}

function renderMarks(weeks) {
  const periodWeeks = weeks.map((days) => days.map((day) => (day?.isOutsidePeriod ? null : day)));

  return Object.entries(buildDayMarkPaths(periodWeeks))
    .filter(([, pathData]) => pathData !== "")
    .map(([name, pathData]) => html`<path class="${name}" d="${pathData}" />`);
}

function renderDayNumbers(weeks) {
  return weeks.map((days, rowIndex) =>
    days.map(
      (day, columnIndex) =>
        day &&
        renderCellText(getDayOfMonth(day.date), {
          className: getDayClassName(day),
          columnIndex,
          rowIndex,
        })
    )
  );
}

function getDayClassName({ isOutsidePeriod, outcome }) {
  return isOutsidePeriod ? "outside-period" : `on-${outcome ?? "unlogged"}`;
}

function renderCellText(text, { className, columnIndex, rowIndex }) {
  const x = getCellCenter(columnIndex);
  const y = getCellCenter(rowIndex);

  return html`<text class="${className}" dy="0.35em" x="${x}" y="${y}">${text}</text>`;
}
