import { screen } from "@testing-library/react-native";
import { createConsecutiveCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { getButton, isSwitchOn, openTab, pressButton, setSwitch } from "../../test/steps";

test("Show streaks is on by default", async () => {
  await renderApp({ initialUrl: "/settings" });

  expect(isSwitchOn("Show streaks")).toBe(true);
});

describe("with Show streaks turned off on a Thursday, after a 6-day streak", () => {
  beforeEach(async () => {
    await renderApp({
      checkIns: createConsecutiveCheckIns(6, "2027-01-20"),
      initialUrl: "/settings",
    });
    await setSwitch("Show streaks", false);
  });

  test("Today leads with the days logged this week", async () => {
    await openTab("Today");

    expect(screen.getByLabelText("Logged this week: 4 days")).toBeOnTheScreen();
  });

  test.each(["Today", "Calendar", "Stats", "Badges"])("%s mentions no streak", async (tabName) => {
    await openTab(tabName);

    expect(screen.queryAllByText(/streak/i)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/streak/i)).toHaveLength(0);
  });

  test("the seventh good day is not celebrated", async () => {
    await openTab("Today");
    await pressButton("Good day");

    expect(screen).toHavePathname("/");
  });

  test("turning it on again shows the badge earned in the meantime", async () => {
    await openTab("Today");
    await pressButton("Good day");
    await openTab("Settings");
    await setSwitch("Show streaks", true);
    await openTab("Badges");

    expect(getButton(/^One week, earned/)).toBeOnTheScreen();
  });
});
