import { Platform } from "react-native";
import { createReminderTray } from "../../notifications/reminderTray";
import { createClock } from "../../platform/clock";
import {
  DEFAULT_ACTION_IDENTIFIER,
  emitResponse,
  resetSystemState,
  systemState,
} from "../../test/expoNotificationsMock";
import { flushPromises } from "../../test/services";

jest.mock("expo-notifications", () => require("../../test/expoNotificationsMock"));

const REMINDER = createReminder("20:00", "2027-01-08T20:00-05:00");
const GROUP_SUMMARY = { date: 0, request: { content: {}, identifier: "summary" } };

const tray = createReminderTray(createClock({ getTimeZone: () => "America/New_York" }));
const listener = jest.fn();

beforeEach(resetSystemState);

describe("subscribe", () => {
  test.each([
    ["good", "good"],
    ["challenging", "challenging"],
    [DEFAULT_ACTION_IDENTIFIER, null],
  ])("reports the action %s as the outcome %p", async (actionIdentifier, outcome) => {
    tray.subscribe(listener);

    await emitResponse({ actionIdentifier, notification: REMINDER });

    expect(listener.mock.calls).toMatchObject([[{ outcome }]]);
  });

  test.each([
    ["20:00", "2027-01-08T20:00-05:00"],
    ["20:00", "2027-01-08T20:55-05:00"],
    ["20:00", "2027-01-08T14:00-05:00"],
    ["23:30", "2027-01-09T00:15-05:00"],
    ["00:00", "2027-01-08T00:00-05:00"],
  ])("dates a %s reminder delivered at %s on 01-08", async (time, deliveredAt) => {
    tray.subscribe(listener);

    await emitResponse({
      actionIdentifier: "good",
      notification: createReminder(time, deliveredAt),
    });

    expect(listener.mock.calls).toMatchObject([[{ date: "2027-01-08" }]]);
  });

  test("gives each delivery of a repeating trigger its own id", async () => {
    const { date } = createReminder("20:00", "2027-01-09T20:00-05:00");
    tray.subscribe(listener);

    await emitResponse({ actionIdentifier: "good", notification: REMINDER });
    await emitResponse({ actionIdentifier: "good", notification: { ...REMINDER, date } });

    const [[firstResponse], [secondResponse]] = listener.mock.calls;
    expect(secondResponse.id).not.toBe(firstResponse.id);
  });

  test("reports the response that launched the app once", async () => {
    await emitResponse({ actionIdentifier: "good", notification: REMINDER });

    tray.subscribe(listener);
    await flushPromises();
    tray.subscribe(listener);

    expect(listener.mock.calls).toMatchObject([[{ date: "2027-01-08", outcome: "good" }]]);
  });

  test("keeps the launch response until the listener has finished", async () => {
    await emitResponse({ actionIdentifier: "good", notification: REMINDER });

    tray.subscribe(() => new Promise(() => {}));
    await flushPromises();

    expect(systemState.lastResponse).not.toBeNull();
  });

  test("ignores a notification that is not a reminder", async () => {
    tray.subscribe(listener);

    await emitResponse({
      actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
      notification: GROUP_SUMMARY,
    });

    expect(listener).not.toHaveBeenCalled();
  });

  test("reports nothing after unsubscribing", async () => {
    const unsubscribe = tray.subscribe(listener);

    unsubscribe();
    await emitResponse({ actionIdentifier: "good", notification: REMINDER });

    expect(listener).not.toHaveBeenCalled();
  });
});

test("dismiss removes only the reminders whose date satisfies the predicate", async () => {
  systemState.presentedNotifications = [
    GROUP_SUMMARY,
    REMINDER,
    createReminder("20:00", "2027-01-09T20:00-05:00"),
  ];

  await tray.dismiss((date) => date === "2027-01-09");

  expect(systemState.presentedNotifications).toEqual([GROUP_SUMMARY, REMINDER]);
});

function createReminder(time, deliveredAt) {
  const epochMs = Date.parse(deliveredAt);

  return {
    date: Platform.select({ android: epochMs, ios: epochMs / 1000 }),
    request: { content: { data: { time } }, identifier: deliveredAt },
  };
}
