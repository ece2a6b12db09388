import { fireEvent, screen } from "@testing-library/react-native";
import { readWeightEntries } from "../../storage/weightEntriesTable";
import { createWeightEntries, createWeightEntry } from "../../test/builders";
import { failStatements } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import { getButton, pressButton, queryButton, selectOption, tapChart } from "../../test/steps";
import { listDates } from "../../utils/localDates";

const ENTRIES = createWeightEntries({
  "2026-06-01": 72,
  "2026-11-15": 68,
  "2027-01-05": 70.4,
  "2027-01-21": 70,
});
const LATEST_ROW_NAME = "Today, 70.0 kg";

test("a link to Weight opens Today while the weight log is off", async () => {
  await renderWeight({ settings: { weightEnabled: false } });

  expect(screen.getByText("How was today?")).toBeOnTheScreen();
});

describe("summary", () => {
  test("starts with the latest value and the change over 30 days", async () => {
    await renderWeight();

    expect(screen.getByLabelText("Latest: 70.0 kg")).toBeOnTheScreen();
    expect(screen.getByLabelText("Since Jan 5: −0.4 kg")).toBeOnTheScreen();
  });

  test.each([
    ["90 days", "Since Nov 15: +2.0 kg"],
    ["All time", "Since Jun 1: −2.0 kg"],
  ])("the range %p shows %p", async (rangeName, expectedLabel) => {
    await renderWeight();

    await selectOption(rangeName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("an empty range leads to the earlier entries", async () => {
    await renderWeight({ weightEntries: createWeightEntries({ "2026-06-01": 72 }) });
    expect(screen.getByText("No entries in the last 30 days.")).toBeOnTheScreen();

    await pressButton("Show all time");

    expect(getButton("Jun 1, 2026, 72.0 kg")).toBeOnTheScreen();
  });

  test("a tap on the chart shows the nearest entry", async () => {
    await renderWeight();

    await tapChart("weight", 0.1);

    expect(screen.getByText("70.4 kg on Jan 5, 2027")).toBeOnTheScreen();
  });

  test("the chart has a text summary", async () => {
    await renderWeight();

    expect(
      screen.getByRole("img", { name: /from 70.4 kg on Jan 5.*to 70.0 kg/ })
    ).toBeOnTheScreen();
  });
});

describe("list", () => {
  test("renders only the first rows of a long history", async () => {
    const dates = listDates("2026-01-21", "2027-01-21");
    await renderWeight({ weightEntries: dates.map((date) => createWeightEntry({ date })) });

    await selectOption("All time");

    expect(screen.getAllByHintText("Edits this entry").length).toBeLessThan(30);
  });

  test("hides a row's actions until it is swiped", async () => {
    await renderWeight();

    expect(queryButton("Delete")).toBeNull();
  });

  test("Edit on a swiped row opens its entry", async () => {
    await renderWeight();
    swipeRow(LATEST_ROW_NAME);

    await pressButton("Edit");

    expect(screen.getByLabelText("Weight in kg")).toHaveDisplayValue("70.0");
  });

  test("Undo restores the entry that Delete removed", async () => {
    const { connection } = await renderWeight();
    swipeRow(LATEST_ROW_NAME);
    await pressButton("Delete");
    expect(queryButton(LATEST_ROW_NAME)).toBeNull();

    await pressButton("Undo");

    expect(getButton(LATEST_ROW_NAME)).toBeOnTheScreen();
    expect(await readWeightEntries(connection)).toEqual(ENTRIES);
  });

  test("a screen reader action deletes a row", async () => {
    await renderWeight();

    fireEvent(getButton(LATEST_ROW_NAME), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await waitUntilIdle();

    expect(queryButton(LATEST_ROW_NAME)).toBeNull();
  });

  test("a failed delete keeps the row and shows the toast", async () => {
    const { connection } = await renderWeight();
    failStatements(connection, /DELETE FROM weight_entries/);
    swipeRow(LATEST_ROW_NAME);

    await pressButton("Delete");

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getButton(LATEST_ROW_NAME)).toBeOnTheScreen();
  });
});

function renderWeight(options) {
  return renderApp({
    initialUrl: "/weight",
    settings: { weightEnabled: true, weightUnit: "kg" },
    weightEntries: ENTRIES,
    ...options,
  });
}

// ReanimatedSwipeable's pan gesture has no test id, so this fires the event that it emits.
function swipeRow(name) {
  fireEvent(getButton(name), "swipeableOpenStartDrag", "left");
}
