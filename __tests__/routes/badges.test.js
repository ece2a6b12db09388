import { screen } from "@testing-library/react-native";
import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { getButton, pressButton } from "../../test/steps";

describe("the Badges tab after a 4-day streak", () => {
  beforeEach(async () => {
    await renderApp({
      checkIns: createConsecutiveCheckIns(4, "2027-01-21"),
      initialUrl: "/badges",
    });
  });

  test("lists twelve badges", () => {
    expect(screen.getAllByRole("button", { name: /, (earned|locked)/ })).toHaveLength(12);
  });

  test("shows the date of an earned badge", () => {
    expect(getButton(/^First sprout, earned/)).toHaveTextContent(/Jan 20, 2027/);
  });

  test("shows the requirement of a locked badge", () => {
    expect(getButton(/^One week, locked/)).toHaveTextContent(/7-day streak/);
  });

  test("opens an earned badge with its date", async () => {
    await pressButton(/^First sprout/);

    expect(screen.getByText("Earned January 20, 2027")).toBeOnTheScreen();
  });

  test("opens a locked badge with its requirement and progress", async () => {
    await pressButton(/^One week/);

    expect(screen.getByText("7-day streak")).toBeOnTheScreen();
    expect(screen.getByText("4 of 7 days")).toBeOnTheScreen();
  });

  test("returns to the grid after Close", async () => {
    await pressButton(/^One week/);
    await pressButton("Close");

    expect(screen).toHavePathname("/badges");
  });
});

describe("the celebration", () => {
  test("presents several new badges in one sheet", async () => {
    await renderApp({
      checkIns: [
        ...createConsecutiveCheckIns(3, "2027-01-10"),
        ...createConsecutiveCheckIns(6, "2027-01-20"),
      ],
    });

    await pressButton("Good day");
    expect(screen.getByRole("heading", { name: "One week" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Ten good days" })).toBeOnTheScreen();

    await pressButton("Continue");
    expect(screen).toHavePathname("/");
  });

  test("does not open for a badge found at launch", async () => {
    await renderApp({ checkIns: createConsecutiveCheckIns(3, "2027-01-20") });

    expect(screen).toHavePathname("/");
  });

  test("does not open twice for one badge", async () => {
    await renderApp({ checkIns: createConsecutiveCheckIns(2, "2027-01-20") });
    await pressButton("Good day");
    await pressButton("Continue");

    await pressButton("Challenging day");
    await pressButton("Good day");

    expect(screen).toHavePathname("/");
  });

  test("returns to the Day Detail that earned the badge", async () => {
    await renderApp({
      checkIns: createCheckIns({ "2027-01-17": "challenging" }),
      initialUrl: "/day/2027-01-18",
    });

    await pressButton("Good day");
    await pressButton("Continue");

    expect(screen).toHavePathname("/day/2027-01-18");
  });
});
