import { createCheckIns } from "../../test/builders";
import { buildMonthGrid, listDays } from "../../utils/calendarGrid";

describe("buildMonthGrid", () => {
  const options = { checkIns: [], firstWeekday: 0, today: "2028-03-01" };

  test("has 29 days in February 2028", () => {
    const weeks = buildMonthGrid({ ...options, month: "2028-02" });

    expect(weeks.flat().filter(Boolean)).toHaveLength(29);
  });

  test("pads every week to seven cells", () => {
    const weeks = buildMonthGrid({ ...options, month: "2027-01" });

    expect(weeks.map((week) => week.length)).toEqual([7, 7, 7, 7, 7, 7]);
  });

  test.each([
    [6, 1],
    [0, 0],
    [1, 6],
  ])("with firstWeekday %i, puts Sunday 2027-08-01 in column %i", (firstWeekday, columnIndex) => {
    const [firstWeek] = buildMonthGrid({ ...options, firstWeekday, month: "2027-08" });

    expect(firstWeek[columnIndex].date).toBe("2027-08-01");
  });
});

test("listDays omits the outcome of a date after today", () => {
  const checkIns = createCheckIns({ "2027-01-07": "good", "2027-01-08": "good" });

  expect(
    listDays({ checkIns, endDate: "2027-01-08", startDate: "2027-01-07", today: "2027-01-07" })
  ).toEqual([
    { date: "2027-01-07", isFuture: false, isToday: true, outcome: "good" },
    { date: "2027-01-08", isFuture: true, isToday: false, outcome: null },
  ]);
});
