import { WEIGHT_LIMITS } from "../constants/weight";
import { normalizeDecimalText } from "./numerals";
import { convertToKg, isWeightInRange } from "./weightUnits";

const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const EXAMPLES_BY_UNIT = { kg: "68.5", lb: "150.5" };

/** Parses a typed weight in unit. Returns { valueKg } or { errorMessage }. */
export function parseWeightInput(text, unit) {
  const numberText = normalizeDecimalText(text);
  const [, decimals = ""] = numberText.split(".");
  const { max, min } = WEIGHT_LIMITS[unit];

  if (numberText === "") {
    return { errorMessage: "Enter a weight." };
  }

  if (!NUMBER_PATTERN.test(numberText)) {
    return { errorMessage: `Enter a number, like ${EXAMPLES_BY_UNIT[unit]}.` };
  }

  if (decimals.length > 1) {
    return { errorMessage: "Use at most one decimal place." };
  }

  if (!isWeightInRange(Number(numberText), unit)) {
    return { errorMessage: `Enter a weight between ${min} and ${max} ${unit}.` };
  }

  return { valueKg: convertToKg(Number(numberText), unit) };
}
