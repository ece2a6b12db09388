import { addDays } from "../../utils/localDates";
import { createSeededRandom } from "./checkInHistory";

const BASE_WEIGHT_KG = 68;
const DRIFT_PERIOD_DAYS = 700;

/** Returns entryCount weight entries, intervalDays apart and sorted by date. */
export function generateWeightEntries(today, weightOptions = {}) {
  const {
    endDaysAgo = 0,
    entryCount = 0,
    intervalDays = 1,
    seed = 1,
    variationKg = 1,
  } = weightOptions;
  const getRandom = createSeededRandom(seed);

  return Array.from({ length: entryCount }, (_, index) => {
    const daysAgo = endDaysAgo + (entryCount - 1 - index) * intervalDays;
    const date = addDays(today, -daysAgo);
    const drift = 2 * Math.sin((2 * Math.PI * daysAgo) / DRIFT_PERIOD_DAYS);
    const valueKg = BASE_WEIGHT_KG + variationKg * (drift + getRandom() - 0.5);

    return {
      createdAt: `${date}T12:00:00.000Z`,
      date,
      id: `sample-${date}`,
      valueKg: Math.round(valueKg * 10) / 10,
    };
  });
}
