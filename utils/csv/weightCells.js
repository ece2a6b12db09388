import { WEIGHT_LIMITS } from "../../constants/weight";
import { normalizeDecimalText } from "../numerals";
import { quoteValue } from "../textFormats";
import { convertToKg, isWeightInRange } from "../weightUnits";

const UNIT_PATTERNS = {
  kg: /(^|[^a-z]|weight)(kgs?|kilos?|kilograms?)($|[^a-z])/i,
  lb: /(^|[^a-z]|weight)(lbs?|pounds?)($|[^a-z])/i,
};
const STONE_UNIT = "st";
const STONE_UNIT_PATTERN = /(^|[^a-z])(st|stones?)($|[^a-z])/i;
const POUNDS_PER_STONE = 14;
const STONE_CELL_PATTERN = /^(\d+) ?(?:st|stones?)(?: ?(\d+(?:\.\d+)?) ?(?:lbs?|pounds?)?)?$/i;
const WEIGHT_CELL_PATTERN = /^(\d+(?:\.\d*)?(?:e\+?\d+)?)\s*([a-z]*)\.?$/i;

/** Returns the one unit that text names, "kg", "lb" or "st", or null. */
export function findWeightUnit(text) {
  return STONE_UNIT_PATTERN.test(text) ? STONE_UNIT : findDecimalUnit(text);
}

/** Returns "kg", "lb" or null. A quantity, as in "Goal: lose 10 lb", does not name the unit. */
export function findPreambleWeightUnit(text) {
  return findDecimalUnit(text.replace(/\d ?[a-z]+/gi, ""));
}

/** Parses a number with an optional unit. Returns { valueKg } or { skipReason }. */
export function parseWeightCell(cell, defaultUnit) {
  const { unit, value } = parseQuantity(normalizeDecimalText(cell), defaultUnit);

  if (Number.isNaN(value) || !unit) {
    return { skipReason: `${quoteValue(cell)} isn’t a weight in kg or lb` };
  }

  // People write both 11.4 stones and 11 stones 4 pounds as 11.4.
  if (unit === STONE_UNIT) {
    return { skipReason: `${quoteValue(cell)} is unclear in stones. Write it like 11 st 4 lb` };
  }

  if (!isWeightInRange(value, unit)) {
    const { max, min } = WEIGHT_LIMITS[unit];

    return { skipReason: `${quoteValue(cell)} isn’t between ${min} and ${max} ${unit}` };
  }

  return { valueKg: convertToKg(value, unit) };
}

function findDecimalUnit(text) {
  const units = Object.keys(UNIT_PATTERNS).filter((unit) => UNIT_PATTERNS[unit].test(text));

  return units.length === 1 ? units[0] : null;
}

function parseQuantity(text, defaultUnit) {
  const [, stones, pounds = 0] = STONE_CELL_PATTERN.exec(text) ?? [];

  if (stones) {
    return { unit: "lb", value: Number(stones) * POUNDS_PER_STONE + Number(pounds) };
  }

  const [, numberText, unitText] = WEIGHT_CELL_PATTERN.exec(text) ?? [];

  return { unit: unitText ? findWeightUnit(unitText) : defaultUnit, value: Number(numberText) };
}
