import { WEIGHT_LIMITS } from "../../constants/weight";
import { quoteValue } from "../import/ImportError";
import { normalizeDecimalText } from "../numerals";
import { convertToKg, isWeightInRange } from "../weightUnits";

const UNIT_PATTERNS = {
  kg: /(^|[^a-z]|weight)(kgs?|kilos?|kilograms?)($|[^a-z])/i,
  lb: /(^|[^a-z]|weight)(lbs?|pounds?)($|[^a-z])/i,
};
const WEIGHT_CELL_PATTERN = /^(\d+(?:\.\d*)?)\s*([a-z]*)\.?$/i;

/** Returns the one unit that text names, or null. */
export function findWeightUnit(text) {
  const units = Object.keys(UNIT_PATTERNS).filter((unit) => UNIT_PATTERNS[unit].test(text));

  return units.length === 1 ? units[0] : null;
}

/** Parses a number with an optional unit. Returns { valueKg } or { skipReason }. */
export function parseWeightCell(cell, defaultUnit) {
  const [, numberText, unitText] = WEIGHT_CELL_PATTERN.exec(normalizeDecimalText(cell)) ?? [];
  const unit = unitText ? findWeightUnit(unitText) : defaultUnit;

  if (!numberText || !unit) {
    return { skipReason: `${quoteValue(cell)} isn’t a weight in kg or lb` };
  }

  if (!isWeightInRange(Number(numberText), unit)) {
    const { max, min } = WEIGHT_LIMITS[unit];

    return { skipReason: `${quoteValue(cell)} isn’t between ${min} and ${max} ${unit}` };
  }

  return { valueKg: convertToKg(Number(numberText), unit) };
}
