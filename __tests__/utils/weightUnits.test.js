import { parseWeightInput } from "../../utils/weightInput";
import { formatWeight, formatWeightChange, formatWeightNumber } from "../../utils/weightUnits";

test("every one-decimal value from 44 to 882 lb displays as it was entered", () => {
  const texts = listTenths(44, 882).map(String);

  expect(texts.map((text) => parseAndFormat(text, "lb"))).toEqual(texts);
});

test("every one-decimal value from 20 to 400 kg displays as it was entered", () => {
  const texts = listTenths(20, 400).map((value) => value.toFixed(1));

  expect(texts.map((text) => parseAndFormat(text, "kg"))).toEqual(texts);
});

test.each([
  [68.04, "kg", "68.0 kg"],
  [68.05, "kg", "68.1 kg"],
  [69.95, "kg", "70.0 kg"],
  [68.04, "lb", "150 lb"],
  [68, "lb", "149.9 lb"],
])("formatWeight(%p, %p) is %s", (valueKg, unit, expectedText) => {
  expect(formatWeight(valueKg, unit)).toBe(expectedText);
});

test.each([
  [70, 70.5, "kg", "+0.5 kg"],
  [70, 68, "kg", "−2.0 kg"],
  [68.04, 68, "kg", "0.0 kg"],
  [68.04, 68.05, "kg", "+0.1 kg"],
  [68.04, 68.49, "lb", "+1 lb"],
])("formatWeightChange(%p, %p, %p) is %s", (startKg, endKg, unit, expectedText) => {
  expect(formatWeightChange(startKg, endKg, unit)).toBe(expectedText);
});

function listTenths(min, max) {
  return Array.from({ length: (max - min) * 10 + 1 }, (_, index) => (min * 10 + index) / 10);
}

function parseAndFormat(text, unit) {
  return formatWeightNumber(parseWeightInput(text, unit).valueKg, unit);
}
