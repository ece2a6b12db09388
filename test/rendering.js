import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import Sheet from "../components/ui/Sheet";

export const CHART_PLOT_WIDTH = 280;

const ANIMATION_DURATION_MS = 1000;
const WINDOW_LAYOUT = { height: 844, width: 390, x: 0, y: 0 };
const SHEET_HANDLE_LAYOUT = { ...WINDOW_LAYOUT, height: 25 };
const CHART_PLOT_LAYOUT = { ...WINDOW_LAYOUT, height: 128, width: CHART_PLOT_WIDTH };
const SHEET_CONTENT_HEIGHT = 400;

/** Fires the timers due within durationMs, and waits for the promises and renders that follow. */
export function advanceTime(durationMs) {
  return act(async () => {
    jest.advanceTimersByTime(durationMs);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Waits for pending saves and navigation, and for sheets to open or close. Advances 1 second. */
export async function waitUntilIdle() {
  await advanceTime(0);
  screen.UNSAFE_queryAllByType(Sheet).forEach(fireSheetLayout);
  screen.queryAllByTestId(/-chart-plot$/, { includeHiddenElements: true }).forEach(fireChartLayout);
  await advanceTime(ANIMATION_DURATION_MS);
}

// A chart draws its marks only after its plot has been measured.
function fireChartLayout(plot) {
  fireEvent(plot, "layout", { nativeEvent: { layout: CHART_PLOT_LAYOUT } });
}

// Jest has no layout engine, and a sheet neither opens nor closes until it has been measured.
function fireSheetLayout(sheet) {
  const [container, handle] = sheet.findAll(({ props, type }) => type === "View" && props.onLayout);

  fireEvent(container, "layout", { nativeEvent: { layout: WINDOW_LAYOUT } });
  fireEvent(handle, "layout", { nativeEvent: { layout: SHEET_HANDLE_LAYOUT } });
  fireEvent(
    sheet.findByType(ScrollView),
    "contentSizeChange",
    WINDOW_LAYOUT.width,
    SHEET_CONTENT_HEIGHT
  );
}
