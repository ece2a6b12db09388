import { KILOGRAMS_PER_UNIT, WEIGHT_LIMITS } from "../constants/weight";

export function isWeightInRange(value, unit) {
  return value >= WEIGHT_LIMITS[unit].min && value <= WEIGHT_LIMITS[unit].max;
}

/** Converts value in unit to the stored form: kilograms with two decimals. */
export function convertToKg(value, unit) {
  return Math.round(value * KILOGRAMS_PER_UNIT[unit] * 100) / 100;
}

export function convertFromKg(valueKg, unit) {
  return valueKg / KILOGRAMS_PER_UNIT[unit];
}

/** Returns the number alone: "68.0" in kg, "150" in lb. */
export function formatWeightNumber(valueKg, unit) {
  return formatTenths(roundToTenths(valueKg, unit), unit);
}

export function formatWeight(valueKg, unit) {
  return `${formatWeightNumber(valueKg, unit)} ${unit}`;
}

/** Returns the signed difference between the two weights as they are displayed. */
export function formatWeightChange(startKg, endKg, unit) {
  const tenths = roundToTenths(endKg, unit) - roundToTenths(startKg, unit);
  const magnitude = `${formatTenths(Math.abs(tenths), unit)} ${unit}`;

  if (tenths === 0) {
    return magnitude;
  }

  return tenths > 0 ? `+${magnitude}` : `−${magnitude}`;
}

// Rounding integer hundredths keeps 68.05, which has no exact binary form, from rounding down.
function roundToTenths(valueKg, unit) {
  const hundredths = Math.round(convertFromKg(valueKg, unit) * 100);

  return Math.round(hundredths / 10);
}

function formatTenths(tenths, unit) {
  return unit === "kg" ? (tenths / 10).toFixed(1) : String(tenths / 10);
}
