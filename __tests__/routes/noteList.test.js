import { act, screen } from "@testing-library/react-native";
import { clearCheckIn } from "../../actions/checkIns";
import { createCheckIn, createConsecutiveCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import { enterText, pressButton, selectOption, toggleChip } from "../../test/steps";

const NOTED_DAY_LABEL = "Wednesday, December 30, good day, Lunch at the café";
const TAGGED_DAY_LABEL = "Tuesday, January 5, challenging day, Tired";

describe("with a noted day, a tagged day and a day with neither", () => {
  beforeEach(() =>
    openNotes([
      createCheckIn({ date: "2026-12-30", note: "Lunch at the café" }),
      createCheckIn({ date: "2027-01-04" }),
      createCheckIn({ date: "2027-01-05", outcome: "challenging", tagIds: ["tired"] }),
    ])
  );

  test("lists the noted and tagged days, newest first", () => {
    expect(listResultLabels()).toEqual([TAGGED_DAY_LABEL, NOTED_DAY_LABEL]);
  });

  test("shows a heading for each month", () => {
    expect(screen.getByText("January 2027")).toBeOnTheScreen();
    expect(screen.getByText("December 2026")).toBeOnTheScreen();
  });

  test("the search ignores case and accents", async () => {
    await enterQuery("CAFE");

    expect(listResultLabels()).toEqual([NOTED_DAY_LABEL]);
  });

  test.each([
    ["Good days", NOTED_DAY_LABEL],
    ["Tired", TAGGED_DAY_LABEL],
  ])("filters by %s", async (chipName, expectedLabel) => {
    await pressButton("Show filters");
    await toggleChip(chipName);

    expect(listResultLabels()).toEqual([expectedLabel]);
  });

  test("a search without results offers all notes again", async () => {
    await enterQuery("picnic");
    expect(screen.getByText("Nothing matches")).toBeOnTheScreen();

    await pressButton("Show all notes");

    expect(listResultLabels()).toHaveLength(2);
  });

  test("a note opens its day", async () => {
    await pressButton(NOTED_DAY_LABEL);

    expect(screen).toHavePathname("/day/2026-12-30");
  });
});

test("stops filtering by a tag once its last use is removed", async () => {
  const services = await openNotes([
    createCheckIn({ date: "2026-12-30", note: "Lunch at the café" }),
    createCheckIn({ date: "2027-01-20", tagIds: ["tired"] }),
  ]);
  await pressButton("Show filters");
  await toggleChip("Tired");

  await act(() => clearCheckIn(services, { date: "2027-01-20" }));

  expect(listResultLabels()).toEqual([NOTED_DAY_LABEL]);
});

test("the empty state leads to Today", async () => {
  await openNotes([]);

  await pressButton("Go to Today");

  expect(screen).toHavePathname("/");
});

test("renders only the first notes of a long list", async () => {
  await openNotes(
    createConsecutiveCheckIns(365, "2027-01-21").map((checkIn) => ({ ...checkIn, note: "A walk" }))
  );

  expect(listResultLabels().length).toBeLessThan(50);
});

async function openNotes(checkIns) {
  const services = await renderApp({ checkIns, initialUrl: "/calendar" });
  await selectOption("Notes");

  return services;
}

async function enterQuery(query) {
  enterText("Search your notes", query);
  await waitUntilIdle();
}

function listResultLabels() {
  return screen
    .getAllByLabelText(/, (good|challenging) day/)
    .map(({ props }) => props.accessibilityLabel);
}
