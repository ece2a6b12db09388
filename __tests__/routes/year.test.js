import { screen } from "@testing-library/react-native";
import { createCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { getButton, pressButton, selectOption } from "../../test/steps";

beforeEach(async () => {
  const checkIns = createCheckIns({
    "2026-11-10": "good",
    "2027-01-04": "good",
    "2027-01-05": "good",
    "2027-01-06": "challenging",
  });
  await renderApp({ checkIns, initialUrl: "/calendar" });
  await selectOption("Year");
});

test("shows twelve months, each labeled with its counts", () => {
  expect(screen.getAllByLabelText(/ 2027, \d+ good/)).toHaveLength(12);
  expect(getButton("January 2027, 2 good, 1 challenging")).toBeOnTheScreen();
});

test("summarizes only the visible year", () => {
  expect(screen.getByLabelText("Good rate: 67%")).toBeOnTheScreen();
});

test("does not open the future", () => {
  expect(getButton("Next year")).toBeDisabled();
  expect(getButton(/^February 2027/)).toBeDisabled();
});

test("a tap on a month opens it", async () => {
  await pressButton("Previous year");
  await pressButton(/^December 2026/);

  expect(screen.getByRole("heading", { name: "December 2026" })).toBeOnTheScreen();
});
