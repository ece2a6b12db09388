// The part of expo-notifications that the app calls, on in-memory system state.

import { Platform } from "react-native";
import { listDates } from "../utils/localDates";

export const AndroidImportance = { DEFAULT: 5, NONE: 2 };
export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";
export const SchedulableTriggerInputTypes = {
  CALENDAR: "calendar",
  DAILY: "daily",
  DATE: "date",
  WEEKLY: "weekly",
};

export const systemState = {};

export function resetSystemState() {
  Object.assign(systemState, {
    categories: new Map(),
    channels: new Map(),
    isGranted: false,
    isPromptAccepted: true,
    lastResponse: null,
    presentedNotifications: [],
    requests: new Map(),
    responseListeners: new Set(),
  });
}

export const getPermissionsAsync = jest.fn(async () => ({ granted: systemState.isGranted }));

export const requestPermissionsAsync = jest.fn(async () => {
  // Android shows no prompt until a channel exists.
  if (Platform.OS === "ios" || systemState.channels.size > 0) {
    systemState.isGranted = systemState.isPromptAccepted;
  }

  return getPermissionsAsync();
});

export const setNotificationHandler = jest.fn();

export const setNotificationCategoryAsync = jest.fn(async (identifier, actions) => {
  systemState.categories.set(identifier, actions);
});

export const setNotificationChannelAsync = jest.fn(async (channelId, channel) => {
  // Android keeps the importance of an existing channel.
  systemState.channels.set(channelId, { ...channel, ...systemState.channels.get(channelId) });
});

export const getNotificationChannelAsync = jest.fn(
  async (channelId) => systemState.channels.get(channelId) ?? null
);

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (Platform.OS === "android" && request.trigger.type === "calendar") {
    throw new Error("Trigger of type: calendar is not supported on Android.");
  }

  systemState.requests.set(request.identifier, request);

  return request.identifier;
});

export const getAllScheduledNotificationsAsync = jest.fn(async () => listRequests());

export const cancelScheduledNotificationAsync = jest.fn(async (identifier) => {
  systemState.requests.delete(identifier);
});

export const getPresentedNotificationsAsync = jest.fn(
  async () => systemState.presentedNotifications
);

export const dismissNotificationAsync = jest.fn(async (identifier) => {
  systemState.presentedNotifications = systemState.presentedNotifications.filter(
    ({ request }) => request.identifier !== identifier
  );
});

export const addNotificationResponseReceivedListener = jest.fn((listener) => {
  systemState.responseListeners.add(listener);

  return { remove: () => systemState.responseListeners.delete(listener) };
});

export const getLastNotificationResponse = jest.fn(() => systemState.lastResponse);

export const clearLastNotificationResponse = jest.fn(() => {
  systemState.lastResponse = null;
});

export function listRequests() {
  return [...systemState.requests.values()];
}

export async function emitResponse(response) {
  systemState.lastResponse = response;
  await Promise.all([...systemState.responseListeners].map((listener) => listener(response)));
}

/** Returns "YYYY-MM-DD HH:mm", in local time, for every delivery after now and through endDate. */
export function listDeliveries(clock, endDate) {
  const now = clock.getLocalTime();

  return listDates(now.date, endDate)
    .flatMap((date) =>
      listRequests()
        .map(({ trigger }) => getDeliveryTime(clock, trigger, date))
        .filter((time) => time !== null)
        .map((time) => `${date} ${time}`)
    )
    .filter((delivery) => delivery > `${now.date} ${now.time}`);
}

function getDeliveryTime(clock, trigger, date) {
  if (trigger.type === "date") {
    const localTime = clock.getLocalTime(trigger.date);

    return localTime.date === date ? localTime.time : null;
  }

  const { day, hour, minute, month, type, weekday, year } = trigger;
  const isDueByType = {
    calendar: Date.UTC(year, month - 1, day) === Date.parse(date),
    daily: true,
    weekly: weekday === new Date(date).getUTCDay() + 1,
  };
  const time = [hour, minute].map((value) => String(value).padStart(2, "0")).join(":");

  return isDueByType[type] ? time : null;
}
