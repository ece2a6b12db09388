import { useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SPACING } from "../../design";
import { clampValue } from "../../utils/ordering";
import { ThemedText } from "../ui";
import ChartAxes from "./ChartAxes";
import ChartCanvas from "./ChartCanvas";
import { findNearestDatum } from "./chartGeometry";

const SCRUB_ACTIVATION_DISTANCE = 8;
const ACCESSIBILITY_ACTIONS = [
  { label: "Previous value", name: "previous" },
  { label: "Next value", name: "next" },
];

/**
 * A chart with a caption for the datum that was last touched.
 *
 * - data: each datum is { trendY?, x, y }. A null y is a gap.
 * - describeDatum(index): the caption. hint is shown until a datum is touched.
 * - renderMarks({ chartBounds, colors, points, selectedIndex }): victory-native elements.
 * - summary: what screen readers read in place of the picture.
 */
export default function Chart({
  data,
  describeDatum,
  formatY,
  hint,
  name,
  renderMarks,
  summary,
  xDomain,
  xTicks,
  yDomain,
}) {
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedX, setSelectedX] = useState(null);
  const selectedIndex = data.findIndex(({ x }) => x === selectedX);
  const hasSelection = selectedIndex !== -1;

  function selectNearestDatum({ x }) {
    setSelectedX(findNearestDatum(data, xDomain, x / plotWidth).x);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const step = actionName === "next" ? 1 : -1;
    const lastIndex = data.length - 1;
    const index = hasSelection ? clampValue(selectedIndex + step, 0, lastIndex) : lastIndex;
    setSelectedX(data[index].x);
    AccessibilityInfo.announceForAccessibility(describeDatum(index));
  }

  // A vertical drag fails both gestures, and so scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Tap().withTestId(`${name}-chart-tap`).runOnJS(true).onStart(selectNearestDatum),
    Gesture.Pan()
      .withTestId(`${name}-chart-scrub`)
      .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
      .failOffsetY([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
      .runOnJS(true)
      .onUpdate(selectNearestDatum)
  );

  return (
    <View style={styles.chart}>
      <View
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessible
        aria-label={summary}
        onAccessibilityAction={handleAccessibilityAction}
        role="img"
      >
        <ChartAxes formatY={formatY} xDomain={xDomain} xTicks={xTicks} yDomain={yDomain}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
              style={StyleSheet.absoluteFill}
              testID={`${name}-chart-plot`}
            >
              {plotWidth > 0 ? (
                <View style={styles.canvas}>
                  <ChartCanvas
                    data={data}
                    renderMarks={(canvasState) => renderMarks({ ...canvasState, selectedIndex })}
                    width={plotWidth}
                    xDomain={xDomain}
                    yDomain={yDomain}
                  />
                </View>
              ) : null}
            </View>
          </GestureDetector>
        </ChartAxes>
      </View>
      <ThemedText
        color={hasSelection ? "text" : "secondaryText"}
        variant={hasSelection ? "label" : "footnote"}
      >
        {hasSelection ? describeDatum(selectedIndex) : hint}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: "none" },
  chart: { gap: SPACING.sm },
});
