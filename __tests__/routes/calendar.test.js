import { screen } from "@testing-library/react-native";
import { createCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { getButton, performGesture, pressButton } from "../../test/steps";

describe("with check-ins since December", () => {
  beforeEach(async () => {
    const checkIns = createCheckIns({
      "2026-12-30": "good",
      "2027-01-04": "good",
      "2027-01-05": "good",
      "2027-01-06": "challenging",
    });
    await renderApp({ checkIns, initialUrl: "/calendar" });
  });

  test("labels each day with its outcome", () => {
    expect(getButton("Tuesday, January 5, good day")).toBeOnTheScreen();
    expect(getButton("Wednesday, January 6, challenging day")).toBeOnTheScreen();
    expect(getButton("Thursday, January 7, not logged")).toBeOnTheScreen();
  });

  test("summarizes only the visible month", () => {
    expect(screen.getByLabelText("Good: 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Challenging: 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Good rate: 67%")).toBeOnTheScreen();
  });

  test("the arrows stop at the current month", () => {
    expect(getButton("Next month")).toBeDisabled();
  });

  test("the arrows stop at the month of the first check-in", async () => {
    await pressButton("Previous month");

    expect(screen.getByText("December 2026")).toBeOnTheScreen();
    expect(getButton("Previous month")).toBeDisabled();
  });

  test.each([
    ["a right swipe shows the previous month", 120, "December 2026"],
    ["a left swipe stops at the current month", -120, "January 2027"],
    ["a short drag keeps the month", 20, "January 2027"],
  ])("%s", async (_, translationX, expectedTitle) => {
    await performGesture("month-swipe", { translationX });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("a left swipe shows the next month", async () => {
    await pressButton("Previous month");

    await performGesture("month-swipe", { translationX: -120 });

    expect(screen.getByText("January 2027")).toBeOnTheScreen();
  });

  test("shows an edit after Day Detail closes", async () => {
    await pressButton("Monday, January 18, not logged");
    await pressButton("Good day");
    await pressButton("Close");

    expect(getButton("Monday, January 18, good day")).toBeOnTheScreen();
    expect(screen.getByLabelText("Good rate: 75%")).toBeOnTheScreen();
  });
});

test("without check-ins, shows only the current month and no rate", async () => {
  await renderApp({ initialUrl: "/calendar" });

  expect(getButton("Previous month")).toBeDisabled();
  expect(screen.getByLabelText("Good rate: —")).toBeOnTheScreen();
});

test.each([
  [0, "SMTWTFS"],
  [1, "MTWTFSS"],
  [6, "SSMTWTF"],
])("with firstWeekday %i, the columns are %s", async (firstWeekday, expectedLetters) => {
  await renderApp({ initialUrl: "/calendar", locale: { firstWeekday } });

  const headers = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });

  expect(headers.map(({ props }) => props.children).join("")).toBe(expectedLetters);
});
