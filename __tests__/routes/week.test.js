import { screen } from "@testing-library/react-native";
import { createCheckIn } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { getButton, pressButton, queryButton } from "../../test/steps";

const CHECK_INS = [
  createCheckIn({ date: "2027-01-05", outcome: "challenging" }),
  createCheckIn({ date: "2027-01-10", note: "Cooked with friends", tagIds: ["slept-well"] }),
  createCheckIn({ date: "2027-01-16", tagIds: ["slept-well"] }),
];

describe("Your week, opened from Stats", () => {
  beforeEach(async () => {
    await renderApp({ checkIns: CHECK_INS, initialUrl: "/stats" });
    await pressButton(/^Your week/);
  });

  test("shows the seven days of last week", () => {
    expect(
      screen.getAllByRole("button", { name: /January 1[0-6], (good day|not logged)$/ })
    ).toHaveLength(7);
  });

  test("shows its counts beside the week before", () => {
    expect(screen.getByLabelText("Good: 2, week before: 0")).toBeOnTheScreen();
    expect(screen.getByLabelText("Challenging: 0, week before: 1")).toBeOnTheScreen();
  });

  test("shows its top tags and notes", () => {
    expect(screen.getByLabelText("Slept well: 2 days")).toBeOnTheScreen();
    expect(screen.getByText("Cooked with friends")).toBeOnTheScreen();
  });

  test("words a hard week kindly", async () => {
    await pressButton("Previous week");

    expect(screen.getByText(/Showing up when things are hard/)).toBeOnTheScreen();
  });

  test("stops at the week of the first check-in", async () => {
    await pressButton("Previous week");

    expect(getButton("Previous week")).toBeDisabled();
  });
});

describe("the offer on Today when a new week starts", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ checkIns: CHECK_INS, now: "2027-01-17T09:00Z" });
  });

  test("opens last week", async () => {
    await pressButton("See your week");

    expect(screen.getByRole("heading", { name: "Jan 10 to Jan 16" })).toBeOnTheScreen();
  });

  test.each(["See your week", "Dismiss"])("does not return after %s", async (label) => {
    await pressButton(label);
    await app.restartApp();

    expect(queryButton("See your week")).toBeNull();
  });
});
