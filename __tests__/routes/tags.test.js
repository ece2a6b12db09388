import { screen } from "@testing-library/react-native";
import { createCheckIn, createTag } from "../../test/builders";
import { readNotesByDate, readTagIdsByDate } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import {
  enterText,
  getButton,
  getChip,
  pressButton,
  queryChip,
  toggleChip,
} from "../../test/steps";

const TODAY = "2027-01-21";
const CHALLENGING_TODAY = createCheckIn({ date: TODAY, outcome: "challenging" });

describe("a challenging day on Today", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      checkIns: [
        createCheckIn({ date: "2027-01-20", outcome: "challenging", tagIds: ["travel"] }),
        CHALLENGING_TODAY,
      ],
    });
  });

  test("keeps a tapped tag after a restart", async () => {
    await toggleChip("Stressed");
    await app.restartApp();

    expect(getChip("Stressed")).toBeChecked();
  });

  test("offers the most used tag first", () => {
    expect(screen.getAllByRole("checkbox")[0]).toHaveTextContent("Travel");
  });

  test("offers the other tags under More…", async () => {
    expect(queryChip("Time outside")).toBeNull();

    await pressButton("More…");

    expect(screen.getAllByRole("checkbox")).toHaveLength(14);
  });

  test("selects a new tag", async () => {
    await pressButton("More…");
    await pressButton("New tag");
    enterText("Tag name", "Night shift");
    await pressButton("Save");

    expect(getChip("Night shift")).toBeChecked();
  });
});

describe("a good day on Today", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ checkIns: [createCheckIn({ date: TODAY })] });
    await pressButton("Add a note or tags");
  });

  test("saves a tag", async () => {
    await toggleChip("Slept well");

    expect(await readTagIdsByDate(app.connection)).toEqual({ [TODAY]: ["slept-well"] });
  });

  test("saves a note", async () => {
    enterText("What helped today?", "A slow lunch");
    await waitUntilIdle();

    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: "A slow lunch" });
  });
});

describe("Day Detail", () => {
  test("removes a tag on tap", async () => {
    const { connection } = await renderApp({
      checkIns: [createCheckIn({ date: "2027-01-20", tagIds: ["travel"] })],
    });

    await pressButton("Wednesday, January 20, good day");
    await toggleChip("Travel");

    expect(await readTagIdsByDate(connection)).toEqual({ "2027-01-20": [] });
  });

  test("shows a hidden tag on a read-only day that has it", async () => {
    await renderApp({
      checkIns: [createCheckIn({ date: "2027-01-05", tagIds: ["exams"] })],
      initialUrl: "/calendar",
      tags: [createTag({ isHidden: true, name: "Exams" })],
    });

    await pressButton("Tuesday, January 5, good day");

    expect(screen.getByText("Exams")).toBeOnTheScreen();
  });
});

describe("Tags in Settings", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      checkIns: [createCheckIn({ date: "2027-01-20", tagIds: ["tired"] }), CHALLENGING_TODAY],
      initialUrl: "/settings",
    });
    await pressButton("Tags");
  });

  test("a renamed tag keeps its days", async () => {
    await pressButton(/^Tired/);
    enterText("Tag name", "Worn out");
    await pressButton("Save");

    expect(getButton(/^Worn out/)).toHaveTextContent(/1 day/);
  });

  test("a hidden tag is no longer offered", async () => {
    await pressButton(/^Tired/);
    await pressButton("Hide tag");
    await app.restartApp();
    await pressButton("More…");

    expect(queryChip("Tired")).toBeNull();
  });

  test.each([
    [" ", "Enter a name for the tag."],
    ["tired", "You already have a tag called “Tired”."],
  ])("the name %j is refused with a message", async (name, expectedMessage) => {
    await pressButton("Add");
    enterText("Tag name", name);
    await pressButton("Save");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
