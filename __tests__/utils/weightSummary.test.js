import { createWeightEntries, createWeightEntry } from "../../test/builders";
import {
  calculateTrendPoints,
  calculateWeightAxis,
  summarizeWeight,
} from "../../utils/weightSummary";

const TODAY = "2027-01-21";

describe("calculateTrendPoints", () => {
  test("smooths consecutive days, starting at the first entry", () => {
    const entries = createWeightEntries({
      "2027-01-01": 83.1,
      "2027-01-02": 83.3,
      "2027-01-03": 84.1,
    });

    const trends = calculateTrendPoints(entries).map(({ trendKg }) => trendKg.toFixed(3));

    expect(trends).toEqual(["83.100", "83.127", "83.256"]);
  });

  test("moves by 1 − 1/e of the difference after seven days", () => {
    const entries = createWeightEntries({ "2027-01-01": 70, "2027-01-08": 80 });

    expect(calculateTrendPoints(entries)[1].trendKg).toBeCloseTo(76.321, 3);
  });

  test("uses only the latest entry of a date", () => {
    const entries = [
      createWeightEntry({ date: TODAY, valueKg: 70 }),
      createWeightEntry({
        createdAt: `${TODAY}T18:00:00.000Z`,
        date: TODAY,
        id: "later",
        valueKg: 71,
      }),
    ];

    expect(calculateTrendPoints(entries)).toMatchObject([{ trendKg: 71, valueKg: 71 }]);
  });
});

describe("summarizeWeight", () => {
  test.each([
    [30, "2026-12-23"],
    [90, "2026-10-24"],
    [null, "2026-10-23"],
  ])("a dayCount of %p starts on %s", (dayCount, expectedDate) => {
    const dates = ["2026-10-23", "2026-10-24", "2026-12-22", "2026-12-23"];
    const weightEntries = dates.map((date) => createWeightEntry({ date }));

    const { entries, points } = summarizeWeight({ dayCount, today: TODAY, weightEntries });

    expect(entries[0].date).toBe(expectedDate);
    expect(points[0].date).toBe(expectedDate);
  });

  test("calculates the trend before applying the range", () => {
    const weightEntries = createWeightEntries({ "2026-12-22": 83.1, "2026-12-23": 83.3 });

    const { points } = summarizeWeight({ dayCount: 30, today: TODAY, weightEntries });

    expect(points[0].trendKg).toBeCloseTo(83.127, 3);
  });
});

describe("calculateWeightAxis", () => {
  test.each([
    [2, "kg"],
    [4.41, "lb"],
  ])("spans at least %p %s around one value", (expectedSpan, unit) => {
    const [min, max] = calculateWeightAxis([{ trendKg: 70, valueKg: 70 }], unit);

    expect(max - min).toBeGreaterThanOrEqual(expectedSpan);
  });

  test("contains both the value and the trend", () => {
    const [min, max] = calculateWeightAxis([{ trendKg: 75.2, valueKg: 69.9 }], "kg");

    expect(min).toBeLessThanOrEqual(69.9);
    expect(max).toBeGreaterThanOrEqual(75.2);
  });
});
