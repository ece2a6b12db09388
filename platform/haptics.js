import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

const EFFECTS = {
  confirmation: () => notificationAsync(NotificationFeedbackType.Success),
  selection: () => selectionAsync(),
};

export const haptics = {
  play: (effectName) => EFFECTS[effectName](),
};
