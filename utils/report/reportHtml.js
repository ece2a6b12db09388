import { createDateFormatter } from "../dateFormatter";
import { renderCalendar } from "./calendarSection";
import { renderPatterns, renderTags, renderTotals, renderWeekdays } from "./figureSections";
import { html } from "./html";
import { renderNotes } from "./notesSection";
import { renderStyles } from "./reportStyles";
import { renderWeight } from "./weightSection";

const TITLE = "Check-in summary";

/** Returns the HTML document for a result of buildReport. colors is a palette for white paper. */
export function renderReportHtml(report, colors) {
  const formatter = createDateFormatter(report.locale);

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta content="width=device-width, initial-scale=1" name="viewport" />
        <title>${TITLE}</title>
        ${renderStyles(colors)}
      </head>
      <body>
        ${renderOverviewPage(report, formatter)}
        ${report.pageCount > 1 ? renderDetailPage(report, formatter) : null}
      </body>
    </html>`.markup;
}

function renderOverviewPage(report, formatter) {
  return html`<div class="page">
    ${renderHeader(report, formatter)} ${renderTotals(report)} ${renderCalendar(report, formatter)}
    <div class="columns">${renderWeekdays(report, formatter)} ${renderTags(report)}</div>
    ${renderPatterns(report)}
    <footer class="caption">
      Each check-in is the person’s own view of their day with food. A <b>good day</b> means eating
      with care and attention, never eating less. A <b>challenging day</b> is one when that felt
      hard. A day that is not logged is neither, and rates count logged days only. This is a
      personal record, not a clinical assessment.
    </footer>
  </div>`;
}

function renderDetailPage(report, formatter) {
  return html`<div class="page">
    ${renderHeader(report, formatter)}
    ${report.weight ? renderWeight(report.weight, formatter) : null}
    ${report.notes ? renderNotes(report.notes, formatter) : null}
  </div>`;
}

function renderHeader({ period, today }, { formatDate, formatDateRange }) {
  return html`<header>
    <div>
      <h1>${TITLE}</h1>
      <p class="period">${formatDateRange(period, "date")}</p>
    </div>
    <p class="caption"><b class="brand">Lovage</b> Created ${formatDate(today, "shortDate")}</p>
  </header>`;
}
