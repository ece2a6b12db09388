import { screen } from "@testing-library/react-native";
import { createCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { pressButton, queryButton } from "../../test/steps";

const MESSAGE = "It’s good to see you. Today is all there is to think about.";

describe("after three unlogged days, at the start of a week", () => {
  beforeEach(async () => {
    await renderApp({
      checkIns: createCheckIns({ "2027-01-13": "good" }),
      now: "2027-01-17T09:00Z",
    });
  });

  test("Today shows a line that does not count the gap", () => {
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test("Today shows no other prompt", () => {
    expect(queryButton("Yesterday was good")).toBeNull();
    expect(queryButton("See your week")).toBeNull();
  });

  test("a check-in removes the line", async () => {
    await pressButton("Good day");

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
