import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import BreathingCircle from "../../components/breathing/BreathingCircle";
import { createCheckIn } from "../../test/builders";
import { recordStatements } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { advanceTime } from "../../test/rendering";
import { pressButton } from "../../test/steps";

const QUESTION = "What do you notice?";

describe("the exercise", () => {
  let app;

  // pressButton advances the first second of the exercise.
  beforeEach(async () => {
    app = await renderApp();
    await pressButton("Breathe");
  });

  test("asks its question after one minute", async () => {
    await advanceSeconds(58);
    expect(screen.queryByText(QUESTION)).toBeNull();

    await advanceSeconds(1);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test("plays a soft haptic at the start of each phase", async () => {
    await advanceSeconds(4);

    expect(app.haptics.play.mock.calls).toEqual([["soft"], ["soft"]]);
  });

  test("announces every step to a screen reader", async () => {
    await advanceSeconds(4);
    await pressButton("Skip");
    await pressButton("Hungry");

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      "Breathe in",
      "Breathe out",
      QUESTION,
      expect.stringMatching(/^Have something to eat/),
    ]);
  });

  test("enlarges the disc while breathing in", async () => {
    const initialScale = getDiscScale();

    await advanceSeconds(2);

    expect(getDiscScale()).toBeGreaterThan(initialScale);
  });

  test("holds the wake lock until the breathing ends", async () => {
    expect(app.wakeLock.acquire).toHaveBeenCalledTimes(1);
    expect(app.wakeLock.release).not.toHaveBeenCalled();

    await pressButton("Close");

    expect(app.wakeLock.release).toHaveBeenCalledTimes(1);
  });

  test("returns to Today when both steps are skipped", async () => {
    await pressButton("Skip");
    await pressButton("Skip");

    expect(screen).toHavePathname("/");
  });

  test("offers six answers", async () => {
    await pressButton("Skip");

    expect(
      screen.getAllByRole("button", { name: /^(Hungry|Stressed|Tired|Bored|Lonely|Not sure)$/ })
    ).toHaveLength(6);
  });
});

describe("the suggestion", () => {
  test("for hunger is to eat", async () => {
    await renderApp();

    await answerQuestion("Hungry");

    expect(screen.getByText("Have something to eat")).toBeOnTheScreen();
  });

  test("links to Find support", async () => {
    await renderApp();

    await answerQuestion("Lonely");
    await pressButton("Find support");

    expect(screen).toHavePathname("/support");
  });

  test.each([
    ["good", 1],
    ["challenging", 0],
  ])("shows the note of a %s day %i times", async (outcome, expectedCount) => {
    await renderApp({
      checkIns: [createCheckIn({ date: "2027-01-20", note: "A long walk", outcome })],
    });

    await answerQuestion("Not sure");

    expect(screen.queryAllByText("A long walk")).toHaveLength(expectedCount);
  });

  test("labels the note by its date, without claiming that it helped", async () => {
    await renderApp({ checkIns: [createCheckIn({ date: "2027-01-20", note: "A long walk" })] });

    await answerQuestion("Not sure");

    expect(screen.getByText("Your note from Jan 20, 2027")).toBeOnTheScreen();
  });

  test("does not show a note that is ahead of today", async () => {
    await renderApp({ checkIns: [createCheckIn({ date: "2027-01-22", note: "A long walk" })] });

    await answerQuestion("Not sure");

    expect(screen.queryByText("A long walk")).toBeNull();
  });
});

test("records nothing", async () => {
  const { connection } = await renderApp();
  const statements = recordStatements(connection);

  await answerQuestion("Stressed");
  await pressButton("Done");

  expect(statements).toEqual([]);
});

describe("with Reduce Motion", () => {
  beforeEach(() => {
    useReducedMotion.mockReturnValue(true);
  });

  afterEach(() => {
    useReducedMotion.mockReturnValue(false);
  });

  test("the instruction changes while the disc keeps its size", async () => {
    await renderApp();
    await pressButton("Breathe");
    const initialScale = getDiscScale();

    await advanceSeconds(6);

    expect(screen.getByText("Breathe out")).toBeOnTheScreen();
    expect(getDiscScale()).toBe(initialScale);
  });
});

async function answerQuestion(answer) {
  await pressButton("Breathe");
  await pressButton("Skip");
  await pressButton(answer);
}

// Each phase sets its timeout after a render, so time advances in steps.
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) {
    await advanceTime(1000);
  }
}

function getDiscScale() {
  const disc = screen
    .UNSAFE_getByType(BreathingCircle)
    .find(({ props, type }) => type === "View" && props.jestAnimatedStyle);

  return getAnimatedStyle(disc).transform[0].scale;
}
