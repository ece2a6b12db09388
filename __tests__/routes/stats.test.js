import { fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Bar, Line } from "victory-native";
import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { openTab, pressButton, scrubChart, tapChart } from "../../test/steps";

// Four Mondays, a Tuesday and a Wednesday. December has no check-in.
const CHECK_INS = createCheckIns({
  "2026-11-30": "good",
  "2027-01-04": "challenging",
  "2027-01-11": "good",
  "2027-01-18": "good",
  "2027-01-19": "good",
  "2027-01-20": "challenging",
});

describe("figures", () => {
  test("shows the totals", async () => {
    await renderStats();

    expect(screen.getByLabelText("Good days: 4")).toBeOnTheScreen();
    expect(screen.getByLabelText("Challenging: 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Logged: 6")).toBeOnTheScreen();
  });

  test("shows each period's rate, or a dash when it has no check-in", async () => {
    await renderStats({ now: "2027-01-28T20:00Z" });

    expect(screen.getByLabelText("Last 7 days: —")).toBeOnTheScreen();
    expect(screen.getByLabelText("Last 30 days: 60%")).toBeOnTheScreen();
    expect(screen.getByLabelText("All time: 67%")).toBeOnTheScreen();
  });

  test("shows both streaks", async () => {
    await renderStats();

    expect(screen.getByLabelText("Current streak: 0 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Best streak: 2 days")).toBeOnTheScreen();
  });

  test("the third check-in replaces the empty state", async () => {
    await renderStats({ checkIns: createConsecutiveCheckIns(2, "2027-01-10") });
    expect(screen.getByText("Patterns appear after a few check-ins.")).toBeOnTheScreen();

    await pressButton("Go to Today");
    await pressButton("Good day");
    await openTab("Stats");

    expect(screen.getByLabelText("Logged: 3")).toBeOnTheScreen();
  });
});

describe("weekday chart", () => {
  test("a tap on a bar shows its counts", async () => {
    await renderStats();

    await tapChart("weekday", 1.5 / 7);

    expect(screen.getByText(/^3 of 4 Mondays/)).toBeOnTheScreen();
  });

  test("draws bars for logged weekdays only, muted below four check-ins", async () => {
    await renderStats();

    expect(screen.UNSAFE_getAllByType(Bar).map(({ props }) => props.opacity)).toEqual([
      1, 0.4, 0.4,
    ]);
  });

  test("has a text summary that starts on the locale's first weekday", async () => {
    await renderStats({ locale: { firstWeekday: 1 } });

    expect(getChart(/by weekday\. 3 of 4 Mondays.*No Sundays logged yet\.$/)).toBeOnTheScreen();
  });

  test("configures its drag gesture to fail on vertical movement", async () => {
    await renderStats();

    const { config } = getByGestureTestId("weekday-chart-scrub");

    expect(config).toMatchObject({ failOffsetYEnd: 8, failOffsetYStart: -8 });
  });
});

describe("monthly chart", () => {
  test("a drag shows the counts of the nearest month", async () => {
    await renderStats();

    await scrubChart("monthly", 0.45);

    expect(screen.getByText("December 2026: nothing logged")).toBeOnTheScreen();
  });

  test("a month without check-ins is a gap in the line", async () => {
    await renderStats();

    expect(getLinePoints().map(({ y }) => y)).toEqual([
      expect.any(Number),
      null,
      expect.any(Number),
    ]);
  });

  test("has a text summary", async () => {
    await renderStats();

    expect(getChart(/by month\..*January 2027: 3 good days of 5 logged/)).toBeOnTheScreen();
  });

  test("a screen reader action selects the previous month", async () => {
    await renderStats();
    await tapChart("monthly", 0.5);

    fireEvent(getChart(/by month/), "accessibilityAction", {
      nativeEvent: { actionName: "previous" },
    });

    expect(screen.getByText("November 2026: 1 good day of 1 logged")).toBeOnTheScreen();
  });

  test.each([
    ["2027-01-01", 1],
    ["2017-02-01", 120],
  ])("a history from %s has %i points", async (startDate, expectedCount) => {
    await renderStats({
      checkIns: createCheckIns({ [startDate]: "good", "2027-01-10": "good", "2027-01-12": "good" }),
    });

    expect(getLinePoints()).toHaveLength(expectedCount);
    expect(getLinePoints().flatMap(({ x, y }) => [x, y])).not.toContainEqual(NaN);
  });
});

test.each([0, 3])("Weight opens from Stats with %i check-ins", async (dayCount) => {
  await renderStats({
    checkIns: createConsecutiveCheckIns(dayCount, "2027-01-20"),
    settings: { weightEnabled: true },
  });

  await pressButton("Weight");

  expect(screen.getByText("Log your first weight to see a trend.")).toBeOnTheScreen();
});

function renderStats(options) {
  return renderApp({ checkIns: CHECK_INS, initialUrl: "/stats", ...options });
}

function getChart(name) {
  return screen.getByRole("img", { name });
}

function getLinePoints() {
  return screen.UNSAFE_getByType(Line).props.points;
}
