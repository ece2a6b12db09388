import { act, fireEvent, screen } from "@testing-library/react-native";
import LottieView from "lottie-react-native";
import { saveCheckIn } from "../../actions/checkIns";
import LongPressArea from "../../components/checkIn/LongPressArea";
import { createCheckIn, createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import { failStatements, readNotesByDate, readOutcomesByDate } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { advanceTime, waitUntilIdle } from "../../test/rendering";
import { getButton, performGesture, pressButton } from "../../test/steps";

const TODAY = "2027-01-21";

test("the empty state shows the date, the question and a streak of 0", async () => {
  await renderApp();

  expect(screen.getByText("Thursday, January 21")).toBeOnTheScreen();
  expect(screen.getByText("How was today?")).toBeOnTheScreen();
  expect(screen.getByLabelText("Current streak: 0 days")).toBeOnTheScreen();
});

describe.each([
  ["Good day", "good"],
  ["Challenging day", "challenging"],
])("a tap on %s", (label, outcome) => {
  test("stays selected after a restart", async () => {
    const { restartApp } = await renderApp();

    await pressButton(label);
    await restartApp();

    expect(getButton(label)).toBeSelected();
  });

  test("plays the confirmation haptic", async () => {
    const { haptics } = await renderApp();

    await pressButton(label);

    expect(haptics.play.mock.calls).toEqual([["confirmation"]]);
  });

  test("shows the confirmation animation until it finishes", async () => {
    await renderApp();

    await pressButton(label);
    expect(queryAnimation(outcome)).not.toBeNull();

    fireEvent(screen.UNSAFE_getByType(LottieView), "animationFinish");
    expect(queryAnimation(outcome)).toBeNull();
  });
});

describe("switching the outcome", () => {
  test("selects only the other button", async () => {
    await renderApp({ checkIns: createCheckIns({ [TODAY]: "good" }) });

    await pressButton("Challenging day");

    expect(getButton("Challenging day")).toBeSelected();
    expect(getButton("Good day")).not.toBeSelected();
    expect(screen.getByText("Noted. Tomorrow is a new day.")).toBeOnTheScreen();
  });

  test("within one frame stores one check-in with the later outcome", async () => {
    const { connection } = await renderApp();

    fireEvent.press(getButton("Good day"));
    await pressButton("Challenging day");

    expect(await readOutcomesByDate(connection)).toEqual({ [TODAY]: "challenging" });
  });
});

describe("a failed save", () => {
  let stopFailing;

  beforeEach(async () => {
    const { connection } = await renderApp({ checkIns: createCheckIns({ [TODAY]: "good" }) });
    stopFailing = failStatements(connection, /INTO check_ins/);
    await pressButton("Challenging day");
  });

  test("shows the toast for a few seconds", async () => {
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.queryByText("Couldn't save, try again")).toBeNull();
  });

  test("keeps the previous outcome and plays no animation", () => {
    expect(getButton("Good day")).toBeSelected();
    expect(queryAnimation("challenging")).toBeNull();
  });

  test("can be retried", async () => {
    stopFailing();

    await pressButton("Challenging day");

    expect(getButton("Challenging day")).toBeSelected();
  });
});

describe("an outcome saved elsewhere plays no animation", () => {
  test("after a tap whose save failed", async () => {
    const services = await renderApp();
    const stopFailing = failStatements(services.connection, /INTO check_ins/);
    await pressButton("Challenging day");
    stopFailing();

    await act(() => saveCheckIn(services, { date: TODAY, outcome: "challenging" }));

    expect(queryAnimation("challenging")).toBeNull();
  });

  test("after a tap whose animation was interrupted", async () => {
    const services = await renderApp({ checkIns: createCheckIns({ [TODAY]: "good" }) });
    await pressButton("Challenging day");
    await pressButton("Good day");

    await act(() => saveCheckIn(services, { date: TODAY, outcome: "challenging" }));

    expect(queryAnimation("challenging")).toBeNull();
  });
});

describe("Clear today", () => {
  let connection;

  beforeEach(async () => {
    ({ connection } = await renderApp({
      checkIns: [createCheckIn({ date: TODAY, note: "Cooked at home" })],
    }));
  });

  test("removes the check-in after a long press on the selected button", async () => {
    await performGesture("good-long-press");
    await pressButton("Clear today");

    expect(await readOutcomesByDate(connection)).toEqual({});
    expect(screen.getByText("How was today?")).toBeOnTheScreen();
  });

  test("is not offered on the other button", () => {
    const areas = screen.UNSAFE_getAllByType(LongPressArea);

    expect(areas.map(({ props }) => props.testId)).toEqual(["good-long-press"]);
  });

  test("is offered on a button that has just been selected", async () => {
    await pressButton("Challenging day");

    await performGesture("challenging-long-press");

    expect(getButton("Clear today")).toBeOnTheScreen();
  });

  test("is offered as a screen reader action", async () => {
    fireEvent(getButton("Good day"), "accessibilityAction", {
      nativeEvent: { actionName: "longpress" },
    });
    await waitUntilIdle();

    expect(getButton("Clear today")).toBeOnTheScreen();
  });

  test("is canceled by Keep it", async () => {
    await performGesture("good-long-press");
    await pressButton("Keep it");

    expect(screen).toHavePathname("/");
    expect(getButton("Good day")).toBeSelected();
  });

  test("is reverted, with the note, by Undo", async () => {
    await performGesture("good-long-press");
    await pressButton("Clear today");
    await pressButton("Undo");

    expect(getButton("Good day")).toBeSelected();
    expect(await readNotesByDate(connection)).toEqual({ [TODAY]: "Cooked at home" });
  });
});

describe("the row of recent days", () => {
  test("lists the edit window with its outcomes", async () => {
    await renderApp({
      checkIns: createCheckIns({ "2027-01-15": "good", "2027-01-20": "challenging" }),
    });

    expect(screen.getAllByRole("button", { name: /January/ })).toHaveLength(7);
    expect(getButton("Friday, January 15, good day")).toBeOnTheScreen();
    expect(getButton("Wednesday, January 20, challenging day")).toBeOnTheScreen();
    expect(getButton("Thursday, January 21, not logged")).toBeOnTheScreen();
  });

  test("opens Day Detail", async () => {
    await renderApp();

    await pressButton("Friday, January 15, not logged");

    expect(screen).toHavePathname("/day/2027-01-15");
  });
});

describe("the next badge", () => {
  test("shows its progress", async () => {
    await renderApp({ checkIns: createConsecutiveCheckIns(4, TODAY) });

    expect(getButton(/Next badge/)).toHaveTextContent(/One week.*4 of 7 days/);
  });

  test("opens its detail", async () => {
    await renderApp();

    await pressButton(/Next badge/);

    expect(screen).toHavePathname("/badge/streak-3");
  });

  test("is replaced by a message when every milestone is earned", async () => {
    await renderApp({ checkIns: createConsecutiveCheckIns(365, TODAY) });

    expect(screen.getByText("Every milestone reached")).toBeOnTheScreen();
  });
});

function queryAnimation(outcome) {
  return screen.queryByTestId(`${outcome}-confirmation`, { includeHiddenElements: true });
}
