import { listSupportRegions } from "../../utils/supportRegions";

test.each([
  ["US", ["1-888-375-7767", "1-866-662-1235", "988"]],
  ["GB", ["0808 801 0677", "116 123"]],
  ["IE", ["01 210 7906", "116 123"]],
  ["CA", ["1-866-633-4220"]],
  ["AU", ["1800 33 4673"]],
  ["DE", []],
  [null, []],
])("lists six regions for %s, starting with its numbers %j", (regionCode, expectedNumbers) => {
  const regions = listSupportRegions(regionCode);

  expect(regions).toHaveLength(6);
  expect(regions[0].lines.map(({ phoneNumber }) => phoneNumber)).toEqual(expectedNumbers);
});
