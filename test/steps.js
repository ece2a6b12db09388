// User actions on the rendered app. Each one waits until the app is idle, unless it says otherwise.

import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Switch } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createMemoryFile } from "../dev/fakes/fakeBackupStorage";
import { advanceTime, CHART_PLOT_WIDTH, waitUntilIdle } from "./rendering";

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

/** Presses buttonName, and answers the file picker with content: a string or a Uint8Array. */
export async function chooseFile(
  { filePicker },
  fileName,
  content,
  buttonName = "Restore or import"
) {
  filePicker.pickFile.mockResolvedValueOnce(createMemoryFile(fileName, content));
  await pressButton(buttonName);
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await waitUntilIdle();
}

export async function selectOption(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await waitUntilIdle();
}

export function getChip(name) {
  return screen.getByRole("checkbox", { name });
}

export function queryChip(name) {
  return screen.queryByRole("checkbox", { name });
}

export async function toggleChip(name) {
  fireEvent.press(getChip(name));
  await waitUntilIdle();
}

// Testing Library's role queries and toBeChecked do not recognize Android's host switch.
function getSwitch(name) {
  return screen
    .UNSAFE_getAllByType(Switch)
    .find((control) => within(control).queryByLabelText(name));
}

export function isSwitchOn(name) {
  return getSwitch(name).props.value;
}

export async function setSwitch(name, isOn) {
  fireEvent(getSwitch(name), "valueChange", isOn);
  await waitUntilIdle();
}

/** Opens the native picker of the row with title, and picks value. */
export async function pickOption(title, value) {
  const name = new RegExp(`^${title}`);

  // The iOS wheel stays open after a choice.
  if (!screen.queryByRole("button", { expanded: true, name })) {
    await pressButton(name);
  }

  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === title);
  act(() => {
    picker.props.onValueChange(value);
  });
  await waitUntilIdle();
}

/** Opens the date or time picker of the row with rowName, picks value and closes the picker. */
export async function pickDateTime(rowName, value) {
  await pressButton(rowName);
  fireEvent(screen.getByTestId("date-time-picker"), "change", value);
  fireEvent(screen.getByTestId("date-time-picker"), "close");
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

/** Taps the chart with chartName at widthFraction, 0 to 1, of its plot. */
export function tapChart(chartName, widthFraction) {
  return fireChartGesture(`${chartName}-chart-tap`, [widthFraction]);
}

/** Drags across the chart with chartName, from its left edge to widthFraction of its plot. */
export function scrubChart(chartName, widthFraction) {
  return fireChartGesture(`${chartName}-chart-scrub`, [0, widthFraction]);
}

async function fireChartGesture(gestureTestId, widthFractions) {
  const events = widthFractions.map((widthFraction) => ({
    state: State.ACTIVE,
    x: widthFraction * CHART_PLOT_WIDTH,
  }));

  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
  await waitUntilIdle();
}

/** appState is "active", "inactive" or "background". No time passes. */
export async function changeAppState({ appLifecycle }, appState) {
  act(() => appLifecycle.emit(appState));
  await advanceTime(0);
}
