import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { OUTCOMES } from "../constants/outcomes";
import { getNearestOccurrenceDate } from "../utils/reminderDates";

/** Creates the service for reminders that have been delivered to the notification tray. */
export function createReminderTray(clock) {
  /** Removes the reminders whose date satisfies predicate. */
  async function dismiss(predicate) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      if (isReminder(notification) && predicate(getReminderDate(notification))) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  }

  /**
   * Calls listener with each tap on a reminder, starting with the one that launched the app, as
   * { date, deliveredAt, id, outcome }. outcome is null for a tap on the body. The system can
   * report one tap more than once. Returns an unsubscribe function.
   */
  function subscribe(listener) {
    async function handleResponse(response) {
      if (response && isReminder(response.notification)) {
        await listener(parseResponse(response));
        Notifications.clearLastNotificationResponse();
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());

    return () => subscription.remove();
  }

  function parseResponse({ actionIdentifier, notification }) {
    const deliveredAt = getDeliveryInstant(notification).toISOString();

    return {
      date: getReminderDate(notification),
      deliveredAt,
      // A repeating trigger reuses its identifier, so only the delivery time is unique.
      id: `${deliveredAt} ${actionIdentifier}`,
      outcome: OUTCOMES.includes(actionIdentifier) ? actionIdentifier : null,
    };
  }

  function getReminderDate(notification) {
    const deliveryTime = clock.getLocalTime(getDeliveryInstant(notification));

    return getNearestOccurrenceDate(notification.request.content.data.time, deliveryTime);
  }

  return { dismiss, subscribe };
}

// Android also lists the summary notification that it creates for a group.
function isReminder({ request }) {
  return typeof request.content.data?.time === "string";
}

// notification.date is in seconds on iOS and in milliseconds on Android.
function getDeliveryInstant({ date }) {
  return new Date(Platform.OS === "ios" ? date * 1000 : date);
}
