import { screen } from "@testing-library/react-native";
import { createCheckIn, createConsecutiveCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { getWeekday } from "../../utils/localDates";

const MONDAY = 1;

describe("in the first week", () => {
  beforeEach(async () => {
    const checkIns = [
      createCheckIn({ date: "2027-01-19", outcome: "challenging", tagIds: ["tired"] }),
      createCheckIn({ date: "2027-01-20", outcome: "challenging", tagIds: ["tired"] }),
      createCheckIn({ date: "2027-01-21", tagIds: ["slept-well"] }),
    ];
    await renderApp({ checkIns, initialUrl: "/stats" });
  });

  test("states no pattern", () => {
    expect(screen.getByText("No weekday clearly stands out so far.")).toBeOnTheScreen();
    expect(screen.queryByText(/tended to/)).toBeNull();
  });

  test("shows the tags noted most", () => {
    expect(screen.getByLabelText("Tired: 2 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Slept well: 1 day")).toBeOnTheScreen();
  });

  test("shows how often a good day followed a challenging one", () => {
    expect(screen.getByText(/1 of 2 times/)).toBeOnTheScreen();
  });
});

test("states a weekday pattern with its counts", async () => {
  const checkIns = createConsecutiveCheckIns(56, "2027-01-21").map(({ date }) =>
    createCheckIn({ date, outcome: getWeekday(date) === MONDAY ? "challenging" : "good" })
  );

  await renderApp({ checkIns, initialUrl: "/stats" });

  expect(screen.getByText(/^So far, Mondays have tended to be harder/)).toHaveTextContent(
    /0 of 8.*48 of 48/
  );
});

test("states a tag pattern with its counts", async () => {
  const checkIns = [
    ...createConsecutiveCheckIns(9, "2027-01-11", "challenging").map((checkIn) => ({
      ...checkIn,
      tagIds: ["travel"],
    })),
    ...createConsecutiveCheckIns(10, "2027-01-21").map((checkIn) => ({
      ...checkIn,
      tagIds: ["travel", "slept-well"],
    })),
  ];

  await renderApp({ checkIns, initialUrl: "/stats" });

  expect(
    screen.getByText("So far, days with “Slept well” have tended to go well.")
  ).toBeOnTheScreen();
  expect(screen.getByText("10 of 10 good")).toBeOnTheScreen();
  expect(screen.getByText("0 of 9 good")).toBeOnTheScreen();
});
