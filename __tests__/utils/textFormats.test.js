import { formatCount, formatRate } from "../../utils/textFormats";

test.each([
  [0, "0 days"],
  [1, "1 day"],
  [2, "2 days"],
])("formatCount(%i) is %s", (count, expectedText) => {
  expect(formatCount(count, "day")).toBe(expectedText);
});

test.each([
  [null, "—"],
  [0, "0%"],
  [2 / 3, "67%"],
  [23 / 40, "58%"],
  [1, "100%"],
])("formatRate(%p) is %s", (rate, expectedText) => {
  expect(formatRate(rate)).toBe(expectedText);
});
