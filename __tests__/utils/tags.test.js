import { createCheckIn, createTag } from "../../test/builders";
import { listTopTags, parseTagName, rankTagsForCheckIn } from "../../utils/tags";

const TAGS = [
  createTag({ name: "Café" }),
  createTag({ name: "Walk" }),
  createTag({ name: "Yoga" }),
  createTag({ isHidden: true, name: "Exams" }),
];
const CHECK_INS = [
  createCheckIn({ date: "2027-01-19", tagIds: ["walk", "yoga"] }),
  createCheckIn({ date: "2027-01-20", tagIds: ["yoga"] }),
];

describe("parseTagName", () => {
  test.each([
    ["  Night \n shift ", "Night shift"],
    ["a".repeat(30), "a".repeat(30)],
  ])("accepts %j", (text, name) => {
    expect(parseTagName(text, TAGS, "new")).toEqual({ name });
  });

  test.each([
    ["", "Enter a name for the tag."],
    ["   ", "Enter a name for the tag."],
    ["a".repeat(31), "Use at most 30 characters."],
    [" CAFE ", "You already have a tag called “Café”."],
    ["exams", "You already have a hidden tag called “Exams”."],
  ])("rejects %j", (text, errorMessage) => {
    expect(parseTagName(text, TAGS, "new")).toEqual({ errorMessage });
  });

  test("accepts another spelling of the tag's own name", () => {
    expect(parseTagName("WALK", TAGS, "walk")).toEqual({ name: "WALK" });
  });
});

describe("listTopTags", () => {
  test("lists the used tags, most used first", () => {
    expect(listTopTags(CHECK_INS, TAGS, 3)).toMatchObject([
      { dayCount: 2, id: "yoga" },
      { dayCount: 1, id: "walk" },
    ]);
  });

  test("stops at maxCount", () => {
    expect(listTopTags(CHECK_INS, TAGS, 1)).toMatchObject([{ id: "yoga" }]);
  });
});

describe("rankTagsForCheckIn", () => {
  test("offers the visible tags, most used first", () => {
    expect(listRankedIds([])).toEqual(["yoga", "walk", "café"]);
  });

  test("keeps the order when a tag is selected", () => {
    expect(listRankedIds(["café"])).toEqual(["yoga", "walk", "café"]);
  });

  test("includes a hidden tag that the check-in has", () => {
    expect(listRankedIds(["exams"])).toContain("exams");
  });
});

function listRankedIds(tagIds) {
  const checkIn = createCheckIn({ date: "2027-01-21", tagIds });

  return rankTagsForCheckIn(checkIn, [...CHECK_INS, checkIn], TAGS).map(({ id }) => id);
}
