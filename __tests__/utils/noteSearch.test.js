import { createCheckIn, createTag } from "../../test/builders";
import { buildNoteIndex, searchNotes } from "../../utils/noteSearch";

const TAGS = [createTag({ name: "Tired" }), createTag({ name: "Travel" })];
const CHECK_INS = [
  createCheckIn({ date: "2027-01-01", note: "Slow lunch outside", tagIds: ["travel"] }),
  createCheckIn({ date: "2027-01-02" }),
  createCheckIn({ date: "2027-01-03", note: "Late lunch", outcome: "challenging" }),
  createCheckIn({ date: "2027-01-04", outcome: "challenging", tagIds: ["tired", "travel"] }),
];

test.each([
  [{}, ["2027-01-04", "2027-01-03", "2027-01-01"]],
  [{ query: " outside  slow " }, ["2027-01-01"]],
  [{ query: "tired" }, ["2027-01-04"]],
  [{ query: ".*" }, []],
  [{ outcome: "good" }, ["2027-01-01"]],
  [{ tagIds: ["travel"] }, ["2027-01-04", "2027-01-01"]],
  [{ tagIds: ["travel", "tired"] }, ["2027-01-04"]],
  [{ outcome: "challenging", query: "lunch" }, ["2027-01-03"]],
])("the filter %j finds %j", (filter, expectedDates) => {
  expect(findDates(CHECK_INS, filter)).toEqual(expectedDates);
});

test.each([
  ["CAFE", "Café"],
  ["café", "cafe"],
  ["café", "cafe\u0301"],
  ["strasse", "Straße"],
  ["istanbul", "İstanbul"],
  ["lodz", "Łódź"],
  ["didn't", "Didn’t rush"],
  ["ужин", "Ужин"],
  ["🌿", "Calm 🌿"],
])("the query %j matches the note %j", (query, note) => {
  expect(findDates([createCheckIn({ date: "2027-01-01", note })], { query })).toEqual([
    "2027-01-01",
  ]);
});

function findDates(checkIns, { outcome = null, query = "", tagIds = [] }) {
  return searchNotes(buildNoteIndex(checkIns, TAGS), { outcome, query, tagIds }).map(
    ({ date }) => date
  );
}
