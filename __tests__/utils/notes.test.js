import { normalizeNote } from "../../utils/notes";

test.each([
  ["", null],
  [" \n ", null],
  ["Late\0 lunch", "Late lunch"],
  ["Late lunch ", "Late lunch "],
])("normalizeNote(%j) is %j", (text, expectedNote) => {
  expect(normalizeNote(text)).toBe(expectedNote);
});
