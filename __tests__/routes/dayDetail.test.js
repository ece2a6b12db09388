import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { readCheckIns } from "../../storage/checkInsTable";
import { createCheckIn } from "../../test/builders";
import { failStatements, readNotesByDate, readOutcomesByDate } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import { changeAppState, enterText, getButton, pressButton, queryButton } from "../../test/steps";

describe("the oldest editable day", () => {
  const checkIn = createCheckIn({ date: "2027-01-15", note: "Travel", outcome: "challenging" });
  let app;

  beforeEach(async () => {
    app = await renderApp({ checkIns: [checkIn] });
    await pressButton("Friday, January 15, challenging day");
  });

  test("shows its date, outcome and note", () => {
    expect(screen.getByRole("heading", { name: "Friday, January 15" })).toBeOnTheScreen();
    expect(getButton("Challenging day")).toBeSelected();
    expect(screen.getByDisplayValue("Travel")).toBeOnTheScreen();
  });

  test("switches its outcome and keeps its note", async () => {
    await pressButton("Good day");

    expect(await readOutcomesByDate(app.connection)).toEqual({ "2027-01-15": "good" });
    expect(screen.getByDisplayValue("Travel")).toBeOnTheScreen();
  });

  test("saves its note when the sheet closes", async () => {
    enterText("What made this day hard?", "Long flight");
    await pressButton("Close");

    expect(await readNotesByDate(app.connection)).toEqual({ "2027-01-15": "Long flight" });
  });

  test("Clear removes it and closes the sheet", async () => {
    await pressButton("Clear");

    expect(await readCheckIns(app.connection)).toEqual([]);
    expect(screen).toHavePathname("/");
  });

  test("Undo restores it after Clear", async () => {
    await pressButton("Clear");
    await pressButton("Undo");

    expect(await readCheckIns(app.connection)).toEqual([checkIn]);
  });

  test("shows the toast of a failed save in the sheet", async () => {
    failStatements(app.connection, /INTO check_ins/);

    await pressButton("Good day");

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getButton("Challenging day")).toBeSelected();
  });

  test("becomes read-only at midnight and keeps a note being typed", async () => {
    enterText("What made this day hard?", "Long flight");

    app.clock.setNow("2027-01-22T00:01Z");
    await changeAppState(app, "active");

    expect(screen.getByText(/This day is read-only/)).toBeOnTheScreen();
    expect(screen.getByText("Long flight")).toBeOnTheScreen();
  });

  test("pops one route when Back is pressed while the sheet closes", async () => {
    fireEvent.press(getButton("Close"));
    act(() => router.back());
    await waitUntilIdle();

    expect(screen.getByText("How was today?")).toBeOnTheScreen();
  });
});

describe("a day before the edit window", () => {
  test("shows its note as text and has no controls", async () => {
    const checkIns = [createCheckIn({ date: "2027-01-14", note: "Cooked at home" })];
    await renderApp({ checkIns, initialUrl: "/day/2027-01-14" });

    expect(screen.getByText("Cooked at home")).toBeOnTheScreen();
    expect(screen.queryByDisplayValue("Cooked at home")).toBeNull();
    expect(queryButton("Good day")).toBeNull();
  });

  test("opens when it is unlogged", async () => {
    await renderApp({ initialUrl: "/day/2027-01-14" });

    expect(screen.getByText("Not logged")).toBeOnTheScreen();
  });
});
