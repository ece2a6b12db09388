import { screen } from "@testing-library/react-native";
import { createConsecutiveCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { pressButton } from "../../test/steps";

describe("with four tag patterns", () => {
  beforeEach(async () => {
    const tagIdsByOutcome = { challenging: ["stressed", "tired"], good: ["slept-well", "travel"] };
    const checkIns = [
      ...createConsecutiveCheckIns(10, "2027-01-11", "challenging"),
      ...createConsecutiveCheckIns(10, "2027-01-21", "good"),
    ].map((checkIn) => ({ ...checkIn, tagIds: tagIdsByOutcome[checkIn.outcome] }));
    await renderApp({ checkIns, initialUrl: "/stats" });
  });

  test("shows two initially", () => {
    expect(screen.getAllByText("From your tags")).toHaveLength(2);
  });

  test("shows the rest on request", async () => {
    await pressButton("Show 2 more patterns");

    expect(screen.getAllByText("From your tags")).toHaveLength(4);
  });
});
