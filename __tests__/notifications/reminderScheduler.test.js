import { Platform } from "react-native";
import { createReminderScheduler } from "../../notifications/reminderScheduler";
import { createClock } from "../../platform/clock";
import {
  AndroidImportance,
  getNotificationChannelAsync,
  listDeliveries,
  listRequests,
  resetSystemState,
  scheduleNotificationAsync,
  setNotificationHandler,
  systemState,
} from "../../test/expoNotificationsMock";
import { addDays, listDates } from "../../utils/localDates";

jest.mock("expo-notifications", () => require("../../test/expoNotificationsMock"));

beforeEach(resetSystemState);

describe("permission", () => {
  test.each([true, false])("requestPermission resolves to the answer %p", async (isAccepted) => {
    systemState.isPromptAccepted = isAccepted;

    expect(await createScheduler().scheduler.requestPermission()).toBe(isAccepted);
  });

  test("hasPermission does not prompt", async () => {
    expect(await createScheduler().scheduler.hasPermission()).toBe(false);
  });

  test("a blocked channel counts as no permission, on Android only", async () => {
    const { scheduler } = createScheduler();
    await scheduler.requestPermission();

    systemState.channels.set("daily-reminder", { importance: AndroidImportance.NONE });

    expect(await scheduler.hasPermission()).toBe(Platform.OS === "ios");
  });
});

describe("deliveries while the app stays closed", () => {
  test.each([
    ["Europe/Berlin", "2027-03-01T18:00+01:00", "20:00", "2027-03-01"],
    ["Europe/Berlin", "2027-03-01T18:00+01:00", "20:00", "2027-03-02"],
    ["Europe/Berlin", "2027-03-01T21:00+01:00", "20:00", "2027-03-02"],
    ["Europe/Berlin", "2027-03-21T00:10+01:00", "01:30", "2027-03-22"],
    ["America/New_York", "2027-10-31T18:00-04:00", "23:30", "2027-11-01"],
    ["America/New_York", "2027-10-31T00:10-04:00", "01:30", "2027-11-01"],
    ["Pacific/Auckland", "2027-03-27T08:00+13:00", "20:00", "2027-03-28"],
    ["Pacific/Honolulu", "2027-01-07T10:00-10:00", "20:00", "2027-01-09"],
    ["Asia/Kathmandu", "2027-12-31T06:00+05:45", "07:05", "2028-01-01"],
  ])(
    "in %s at %s, fires at %s on each of 60 days from %s",
    async (timeZone, now, time, startDate) => {
      const { clock, scheduler } = createScheduler({ now, timeZone });
      const endDate = addDays(startDate, 59);

      await scheduler.schedule(time, startDate);

      expect(listDeliveries(clock, endDate)).toEqual(
        listDates(startDate, endDate).map((date) => `${date} ${time}`)
      );
    }
  );

  test("still fires on six days of seven a year after a skipped day", async () => {
    const { clock, scheduler } = createScheduler();

    await scheduler.schedule("20:00", "2027-01-22");

    expect(
      listDeliveries(clock, "2028-01-21").filter((delivery) => delivery > "2028-01-15")
    ).toHaveLength(6);
  });
});

describe("schedule", () => {
  test("uses one daily trigger when no day is skipped", async () => {
    await createScheduler().scheduler.schedule("20:00", "2027-01-21");

    expect(listRequests()).toMatchObject([{ trigger: { hour: 20, minute: 0, type: "daily" } }]);
  });

  test("uses 14 triggers to skip today", async () => {
    await createScheduler().scheduler.schedule("20:00", "2027-01-22");

    expect(listRequests()).toHaveLength(14);
  });

  test("replaces the triggers of a schedule that was never cancelled", async () => {
    const { scheduler } = createScheduler();
    await scheduler.schedule("20:00", "2027-01-22");

    await scheduler.schedule("21:15", "2027-01-21");

    expect(listRequests()).toMatchObject([{ trigger: { hour: 21, minute: 15 } }]);
  });

  test("leaves no trigger when one of a group fails", async () => {
    scheduleNotificationAsync
      .mockImplementationOnce(scheduleNotificationAsync.getMockImplementation())
      .mockRejectedValueOnce(new Error("alarm limit reached"));

    await expect(createScheduler().scheduler.schedule("20:00", "2027-01-22")).rejects.toThrow(
      "alarm limit reached"
    );

    expect(listRequests()).toEqual([]);
  });
});

describe("the notification", () => {
  beforeEach(() => createScheduler().scheduler.schedule("20:00", "2027-01-21"));

  test("asks for the daily check-in", () => {
    expect(listRequests()[0].content.title).toBe("Time for your daily check-in");
  });

  test("carries its time, from which the tray derives its date", () => {
    expect(listRequests()[0].content.data).toEqual({ time: "20:00" });
  });

  test("has a button for each outcome that opens the app", () => {
    const options = { opensAppToForeground: true };

    expect(systemState.categories.get(listRequests()[0].content.categoryIdentifier)).toEqual([
      { buttonTitle: "Good day", identifier: "good", options },
      { buttonTitle: "Challenging day", identifier: "challenging", options },
    ]);
  });

  test("has a named channel, on Android only", async () => {
    expect(await getNotificationChannelAsync(listRequests()[0].trigger.channelId)).toEqual(
      Platform.select({
        android: { importance: AndroidImportance.DEFAULT, name: "Daily reminder" },
        ios: null,
      })
    );
  });

  test("is silent while the app is open", async () => {
    const [{ handleNotification }] = setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldPlaySound: false,
      shouldShowBanner: false,
    });
  });
});

test("cancel removes every trigger of its id and no other", async () => {
  const { scheduler } = createScheduler();
  await scheduleNotificationAsync({ identifier: "other", trigger: { type: "daily" } });
  const id = await scheduler.schedule("20:00", "2027-01-22");

  await scheduler.cancel(id);

  expect(listRequests()).toMatchObject([{ identifier: "other" }]);
});

function createScheduler({ now = "2027-01-21T18:00Z", timeZone = "UTC" } = {}) {
  const clock = createClock({ getNow: () => new Date(now), getTimeZone: () => timeZone });

  return { clock, scheduler: createReminderScheduler(clock) };
}
