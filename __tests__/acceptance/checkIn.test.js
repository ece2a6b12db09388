import { screen } from "@testing-library/react-native";
import { createCheckIn, createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import { readOutcomesByDate } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { getButton, openTab, pressButton, queryButton, skipOnboarding } from "../../test/steps";

test("1: the first check-in of a fresh install gives a streak of 1 and no Comeback", async () => {
  await renderApp({ isFreshInstall: true });

  await skipOnboarding();
  await pressButton("Good day");

  expect(screen.getByLabelText("Current streak: 1 day")).toBeOnTheScreen();
  await openTab("Badges");
  expect(getButton(/^Comeback, locked/)).toBeOnTheScreen();
});

test("2: three good days before an unlogged today give a streak of 3 and its badge", async () => {
  await renderApp({ checkIns: createConsecutiveCheckIns(3, "2027-01-20") });

  expect(screen.getByLabelText("Current streak: 3 days")).toBeOnTheScreen();
  await openTab("Badges");
  expect(getButton(/^First sprout, earned/)).toBeOnTheScreen();
});

test("3: a challenging day ends the streak, keeps the best streak and offers a note", async () => {
  await renderApp({ checkIns: createConsecutiveCheckIns(3, "2027-01-21") });

  await pressButton("Challenging day");

  expect(screen.getByLabelText("Current streak: 0 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("Best streak: 3 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("What made today hard?")).toBeOnTheScreen();
});

test("4: a good day after a challenging day celebrates Comeback", async () => {
  await renderApp({ checkIns: createCheckIns({ "2027-01-20": "challenging" }) });

  await pressButton("Good day");

  expect(screen).toHavePathname("/celebration");
  expect(screen.getByRole("heading", { name: "Comeback" })).toBeOnTheScreen();
});

test("5: a check-in from 10 days ago opens read-only", async () => {
  await renderApp({ checkIns: [createCheckIn({ date: "2027-01-11" })] });

  await openTab("Calendar");
  await pressButton("Monday, January 11, good day");

  expect(screen.getByText(/This day is read-only/)).toBeOnTheScreen();
  expect(queryButton("Challenging day")).toBeNull();
  expect(queryButton("Clear")).toBeNull();
});

test("6: tomorrow does not open from the calendar", async () => {
  await renderApp();

  await openTab("Calendar");
  await pressButton("Friday, January 22");

  expect(screen).toHavePathname("/calendar");
  expect(getButton("Friday, January 22")).toBeDisabled();
});

test("12: a check-in saves while the network is unavailable", async () => {
  const fetchSpy = jest
    .spyOn(global, "fetch")
    .mockRejectedValue(new TypeError("Network request failed"));
  const { connection, diagnostics } = await renderApp();

  await pressButton("Good day");

  expect(await readOutcomesByDate(connection)).toEqual({ "2027-01-21": "good" });
  expect(screen.getByLabelText("Current streak: 1 day")).toBeOnTheScreen();
  expect(diagnostics.events).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
