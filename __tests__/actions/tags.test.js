import { clearCheckIn, reinsertCheckIn, saveCheckIn, setTagSelected } from "../../actions/checkIns";
import { saveTag } from "../../actions/tags";
import { readTags } from "../../storage/tagsTable";
import { createCheckIn, createTag } from "../../test/builders";
import { failStatements, readTagIdsByDate } from "../../test/database";
import { createTestServices } from "../../test/services";

const TODAY = "2027-01-21";

let services;

beforeEach(async () => {
  services = await createTestServices({
    checkIns: [createCheckIn({ date: TODAY, tagIds: ["tired"] })],
  });
});

describe("setTagSelected", () => {
  test.each([
    ["travel", true, ["tired", "travel"]],
    ["tired", true, ["tired"]],
    ["tired", false, []],
  ])("setting %s to %p stores %j", async (tagId, isSelected, expectedIds) => {
    await setTagSelected(services, { date: TODAY, isSelected, tagId });

    expect(await readTagIdsByDate(services.connection)).toEqual({ [TODAY]: expectedIds });
  });

  test("stores both of two concurrent selections", async () => {
    await Promise.all([selectTag(TODAY, "travel"), selectTag(TODAY, "bored")]);

    expect(await readTagIdsByDate(services.connection)).toEqual({
      [TODAY]: ["tired", "travel", "bored"],
    });
  });

  test("does not create a check-in", async () => {
    await selectTag("2027-01-20", "travel");

    expect(await readTagIdsByDate(services.connection)).toEqual({ [TODAY]: ["tired"] });
  });

  test("rejects a date outside the edit window", async () => {
    await expect(selectTag("2027-01-14", "travel")).rejects.toThrow("outside the edit window");
  });
});

describe("a check-in keeps its tags", () => {
  test("when its outcome is switched", async () => {
    await saveCheckIn(services, { date: TODAY, outcome: "challenging" });

    expect(await readTagIdsByDate(services.connection)).toEqual({ [TODAY]: ["tired"] });
  });

  test("when clearing it is undone", async () => {
    const { removedCheckIn } = await clearCheckIn(services, { date: TODAY });
    await reinsertCheckIn(services, removedCheckIn);

    expect(await readTagIdsByDate(services.connection)).toEqual({ [TODAY]: ["tired"] });
  });

  test("when a tag is hidden", async () => {
    await saveTag(services, createTag({ isHidden: true, name: "Tired" }));

    expect(await readTagIdsByDate(services.connection)).toEqual({ [TODAY]: ["tired"] });
  });
});

describe("saveTag", () => {
  test("replaces a built-in tag when it is renamed", async () => {
    const tag = createTag({ id: "tired", name: "Worn out" });

    await saveTag(services, tag);

    const tags = await readTags(services.connection);
    expect(tags.filter(({ id }) => id === "tired")).toEqual([tag]);
  });

  test("keeps custom tags in order of creation after a rename", async () => {
    await saveTag(services, createTag({ name: "Yoga" }));
    await saveTag(services, createTag({ name: "Exams" }));
    await saveTag(services, createTag({ id: "yoga", name: "Pilates" }));

    const tags = await readTags(services.connection);
    expect(tags.slice(-2)).toMatchObject([{ name: "Pilates" }, { name: "Exams" }]);
  });

  test("leaves the store unchanged when the write fails", async () => {
    const { tags } = services.store.getState();
    failStatements(services.connection, /INTO tags/);

    await expect(saveTag(services, createTag({ name: "Yoga" }))).rejects.toThrow("disk is full");

    expect(services.store.getState().tags).toBe(tags);
  });
});

function selectTag(date, tagId) {
  return setTagSelected(services, { date, isSelected: true, tagId });
}
