import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

/**
 * Controls how a form's route is left. While isDirty, every way of leaving it, including Android's
 * Back and a swipe, waits for discard or keepEditing. exitAfterSave leaves without asking.
 */
export function useFormExit(isDirty) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const isGuarded = isDirty && !isSaved;

  usePreventRemove(isGuarded, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      goBackIfFocused(navigation);
    }
  }, [isSaved, navigation]);

  return {
    discard: () => navigation.dispatch(blockedAction),
    exitAfterSave: () => setIsSaved(true),
    isAsking: isGuarded && blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    requestExit: () => goBackIfFocused(navigation),
  };
}

// A route that has already been popped would otherwise pop the one under it.
function goBackIfFocused(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
