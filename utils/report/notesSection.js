import { renderOutcomeLabel } from "./calendarSection";
import { html } from "./html";
import { describeOmittedNotes } from "./reportText";

export function renderNotes(notes, { formatDate }) {
  const rows = notes.checkIns.map(
    ({ date, note, outcome }) =>
      html`<div class="note">
        <b class="fill">${formatDate(date, "shortWeekdayAndDate")}</b>
        ${renderOutcomeLabel(outcome)}
        <p dir="auto">${note}</p>
      </div>`
  );

  return html`<section>
    <h2>Notes <span class="caption">${describeOmittedNotes(notes) ?? "Newest first"}</span></h2>
    ${rows}
  </section>`;
}
