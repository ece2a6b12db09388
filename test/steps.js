// User actions on the rendered app. Each one waits until the app is idle, unless it says otherwise.

import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime, waitUntilIdle } from "./rendering";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function queryButton(name) {
  return screen.queryByRole("button", { name });
}

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await waitUntilIdle();
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await waitUntilIdle();
}

/** Goes from the first onboarding card to Today, skipping every choice. */
export async function skipOnboarding() {
  await pressButton("Skip");
  await pressButton("Start");
}

/** Replaces the text of an input. No time passes, so a debounced save stays pending. */
export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Completes the gesture with gestureTestId. endEvent holds fields such as translationX. */
export async function performGesture(gestureTestId, endEvent = {}) {
  act(() => {
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { ...endEvent, state: State.END },
    ]);
  });
  await waitUntilIdle();
}

/** appState is "active", "inactive" or "background". No time passes. */
export async function changeAppState({ appLifecycle }, appState) {
  act(() => appLifecycle.emit(appState));
  await advanceTime(0);
}
