import { createConsecutiveCheckIns, createWeightEntries } from "../../test/builders";
import { html } from "../../utils/report/html";
import { selectFittingNotes } from "../../utils/report/noteFitting";
import { getPaperSize } from "../../utils/report/pageLayout";
import { buildReport } from "../../utils/report/reportData";
import { getPeriodError, getRecentPeriod } from "../../utils/report/reportPeriod";

const TODAY = "2027-01-21";
const PERIOD = { endDate: "2027-01-12", startDate: "2027-01-11" };
const STATE = {
  checkIns: createConsecutiveCheckIns(21, TODAY),
  locale: { firstWeekday: 1, languageTag: "en-GB", regionCode: "GB" },
  settings: { weightEnabled: false, weightUnit: "kg" },
  tags: [],
  today: TODAY,
  weightEntries: createWeightEntries({ "2027-01-11": 70 }),
};

test("html escapes a value once, however deeply its fragment is nested", () => {
  expect(html`<p>${[html`<b>${`<"&'>`}</b>`, null, 0]}</p>`.markup).toBe(
    "<p><b>&lt;&quot;&amp;&#39;&gt;</b>0</p>"
  );
});

test.each([
  ["US", "US Letter"],
  ["CA", "US Letter"],
  ["GB", "A4"],
  [null, "A4"],
])("region %s prints on %s", (regionCode, expectedName) => {
  expect(getPaperSize(regionCode).name).toBe(expectedName);
});

test("a preset starts no earlier than the first check-in", () => {
  expect(getRecentPeriod({ ...STATE, dayCount: 90 }).startDate).toBe("2027-01-01");
});

test("a period is at most 366 days", () => {
  expect(getPeriodError({ endDate: TODAY, startDate: "2026-01-21" })).toBeNull();
  expect(getPeriodError({ endDate: TODAY, startDate: "2026-01-20" })).toMatch(/up to a year/);
});

test("the calendar marks only the days of the period", () => {
  const [{ weeks }] = buildReport(STATE, { period: PERIOD }).months;
  const days = weeks.flat().filter((day) => day && !day.isOutsidePeriod);

  expect(days.map(({ date }) => date)).toEqual(["2027-01-11", "2027-01-12"]);
});

test("weight is never included while weight tracking is off", () => {
  expect(buildReport(STATE, { includesWeight: true, period: PERIOD })).toMatchObject({
    pageCount: 1,
    weight: null,
  });
});

test.each([
  ["short", "Tea", 10],
  ["wide", "W".repeat(280), 2],
])("keeps the newest %s notes that fit", (_name, note, expectedCount) => {
  const checkIns = STATE.checkIns.map((checkIn) => ({ ...checkIn, note }));

  expect(selectFittingNotes(checkIns, 240)).toEqual(checkIns.slice(-expectedCount).reverse());
});
