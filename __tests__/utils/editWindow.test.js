import { isInEditWindow } from "../../utils/editWindow";

test.each([
  ["2027-01-14", false],
  ["2027-01-15", true],
  ["2027-01-21", true],
  ["2027-01-22", false],
])("on 2027-01-21, isInEditWindow(%s) is %s", (date, expectedResult) => {
  expect(isInEditWindow(date, "2027-01-21")).toBe(expectedResult);
});
