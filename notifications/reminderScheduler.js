import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { OUTCOME_LABELS, OUTCOMES } from "../constants/outcomes";
import { REMINDER_ID } from "../constants/reminderId";
import { createReminderTriggers } from "./reminderTriggers";

const CHANNEL_ID = "daily-reminder";
// A category identifier must not contain ":" or "-".
const CATEGORY_ID = "checkIn";

/** Creates the ReminderScheduler on expo-notifications. */
export function createReminderScheduler(clock) {
  /** Schedules a daily reminder at time from startDate on. Resolves to its id. */
  async function schedule(time, startDate) {
    await configureNotifications();
    await cancel(REMINDER_ID);

    try {
      for (const [index, trigger] of createReminderTriggers(clock, time, startDate).entries()) {
        await Notifications.scheduleNotificationAsync({
          content: {
            categoryIdentifier: CATEGORY_ID,
            data: { time },
            sound: true,
            title: "Time for your daily check-in",
          },
          identifier: `${REMINDER_ID}.${index}`,
          trigger: { ...trigger, channelId: CHANNEL_ID },
        });
      }
    } catch (error) {
      await cancel(REMINDER_ID);
      throw error;
    }

    return REMINDER_ID;
  }

  return { cancel, hasPermission, requestPermission, schedule };
}

async function cancel(id) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();

  for (const { identifier } of requests) {
    if (identifier.startsWith(`${id}.`)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

async function requestPermission() {
  // Android shows the permission prompt only after a channel exists.
  await configureNotifications();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });

  return hasPermission();
}

async function hasPermission() {
  const { granted } = await Notifications.getPermissionsAsync();

  return granted && !(await isChannelBlocked());
}

async function isChannelBlocked() {
  if (Platform.OS !== "android") {
    return false;
  }

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);

  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function configureNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: false,
      shouldSetBadge: false,
      shouldShowBanner: false,
      shouldShowList: true,
    }),
  });

  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      importance: Notifications.AndroidImportance.DEFAULT,
      name: "Daily reminder",
    });
  }

  await Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    OUTCOMES.map((outcome) => ({
      buttonTitle: OUTCOME_LABELS[outcome],
      identifier: outcome,
      // iOS can drop the response to an action that leaves the app in the background.
      options: { opensAppToForeground: true },
    }))
  );
}
