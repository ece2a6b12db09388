export const WEIGHT_UNITS = ["kg", "lb"];

export const WEIGHT_UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ label: unit, value: unit }));

export const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** Accepted input by unit. The lb limits lie just outside the kg limits, and are stored as such. */
export const WEIGHT_LIMITS = { kg: { max: 400, min: 20 }, lb: { max: 882, min: 44 } };
