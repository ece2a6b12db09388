import { parseWeightInput } from "../../utils/weightInput";

test.each(["93.5", "93,5", " 93.5 ", "٩٣٫٥", "۹۳٫۵", "९३.५", "９３．５"])(
  "reads %p as 93.5",
  (text) => {
    expect(parseWeightInput(text, "kg")).toEqual({ valueKg: 93.5 });
  }
);

test.each([
  ["20", "kg", 20],
  ["400", "kg", 400],
  ["70.", "kg", 70],
  ["44", "lb", 19.96],
  ["150", "lb", 68.04],
  ["882", "lb", 400.07],
])("converts %s %s to %p kg", (text, unit, expectedKg) => {
  expect(parseWeightInput(text, unit)).toEqual({ valueKg: expectedKg });
});

test.each([
  ["", "kg", "Enter a weight."],
  ["  ", "kg", "Enter a weight."],
  ["93.55", "kg", "Use at most one decimal place."],
  ["9e1", "kg", "Enter a number, like 68.5."],
  ["9.3.5", "kg", "Enter a number, like 68.5."],
  [".", "kg", "Enter a number, like 68.5."],
  ["abc", "lb", "Enter a number, like 150.5."],
  ["-70", "kg", "Enter a weight between 20 and 400 kg."],
  ["19.9", "kg", "Enter a weight between 20 and 400 kg."],
  ["400.1", "kg", "Enter a weight between 20 and 400 kg."],
  ["43.9", "lb", "Enter a weight between 44 and 882 lb."],
  ["882.1", "lb", "Enter a weight between 44 and 882 lb."],
])("rejects %p in %s with %p", (text, unit, expectedMessage) => {
  expect(parseWeightInput(text, unit)).toEqual({ errorMessage: expectedMessage });
});
