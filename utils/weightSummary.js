import { sliceFrom } from "./datedRecords";
import { getPeriodStartDate, toEpochDay } from "./localDates";
import { compareStrings } from "./ordering";
import { convertFromKg } from "./weightUnits";

const TREND_TIME_CONSTANT_DAYS = 7;
const MIN_AXIS_SPAN_KG = 2;

/** The order of weight entries in the store. The last entry of a date is its latest. */
export function compareWeightEntries(first, second) {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the entries and chart points of the last dayCount days, or of all time for null. */
export function summarizeWeight({ dayCount, today, weightEntries }) {
  const points = calculateTrendPoints(weightEntries);

  if (dayCount === null) {
    return { entries: weightEntries, points };
  }

  const startDate = getPeriodStartDate(today, dayCount);

  return { entries: sliceFrom(weightEntries, startDate), points: sliceFrom(points, startDate) };
}

/**
 * Returns { date, epochDay, trendKg, valueKg } for the latest entry of each date. The trend is an
 * exponential moving average that weights each entry by the days since the previous one.
 */
export function calculateTrendPoints(weightEntries) {
  const latestEntries = weightEntries.filter(
    (entry, index) => entry.date !== weightEntries[index + 1]?.date
  );
  const points = [];

  for (const { date, valueKg } of latestEntries) {
    const epochDay = toEpochDay(date);
    const previous = points.at(-1) ?? { epochDay, trendKg: valueKg };
    const smoothingFactor = 1 - Math.exp((previous.epochDay - epochDay) / TREND_TIME_CONSTANT_DAYS);
    const trendKg = previous.trendKg + smoothingFactor * (valueKg - previous.trendKg);
    points.push({ date, epochDay, trendKg, valueKg });
  }

  return points;
}

/**
 * Returns [min, max] in unit for a chart of points: whole numbers around a whole midpoint, at
 * least MIN_AXIS_SPAN_KG apart, so that daily noise does not look dramatic.
 */
export function calculateWeightAxis(points, unit) {
  let minKg = Infinity;
  let maxKg = -Infinity;

  for (const { trendKg, valueKg } of points) {
    minKg = Math.min(minKg, trendKg, valueKg);
    maxKg = Math.max(maxKg, trendKg, valueKg);
  }

  const [min, max, minSpan] = [minKg, maxKg, MIN_AXIS_SPAN_KG].map((kg) => convertFromKg(kg, unit));
  const midpoint = Math.round((min + max) / 2);
  const halfSpan = Math.ceil(Math.max(max - midpoint, midpoint - min, minSpan / 2));

  return [midpoint - halfSpan, midpoint + halfSpan];
}
