import {
  impactAsync,
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

const EFFECTS = {
  confirmation: () => notificationAsync(NotificationFeedbackType.Success),
  selection: () => selectionAsync(),
  soft: () => impactAsync(ImpactFeedbackStyle.Soft),
};

export const haptics = {
  play: (effectName) => EFFECTS[effectName](),
};
