import { useWindowDimensions, View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { SPACING, TYPOGRAPHY } from "../../design";
import { layoutStyles, ThemedText } from "../ui";
import { normalizeValue, PLOT_HEIGHT, PLOT_PADDING } from "./chartGeometry";

const X_LABEL_WIDTH = 160;
const X_LABEL_ALIGNMENTS = {
  center: { marginLeft: -X_LABEL_WIDTH / 2, textAlign: "center" },
  end: { marginLeft: -X_LABEL_WIDTH, textAlign: "right" },
  start: { textAlign: "left" },
};

/**
 * Grid lines and labels around the plot in children. The labels are native text, which unlike
 * Skia text follows the system font scale and has fallback fonts for every locale's script.
 */
export default function ChartAxes({ children, formatY, xDomain, xTicks, yDomain: [minY, maxY] }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const labelHeight = TYPOGRAPHY.caption.lineHeight * fontScale;
  const yTicks = [maxY, (minY + maxY) / 2, minY];

  return (
    <View aria-hidden style={styles.container}>
      <View
        style={[
          styles.yLabels,
          {
            marginBottom: PLOT_PADDING + labelHeight / 2,
            marginTop: PLOT_PADDING - labelHeight / 2,
          },
        ]}
      >
        {yTicks.map((y) => (
          <ThemedText color="secondaryText" key={y} variant="caption">
            {formatY(y)}
          </ThemedText>
        ))}
      </View>
      <View style={layoutStyles.fill}>
        <View style={styles.plot}>
          {yTicks.map((y) => (
            <View key={y} style={styles.gridLine} />
          ))}
          {children}
        </View>
        <View style={{ height: labelHeight }}>
          {xTicks.map(({ alignment = "center", label, x }) => (
            <ThemedText
              color="secondaryText"
              key={x}
              style={[
                styles.xLabel,
                X_LABEL_ALIGNMENTS[alignment],
                { left: `${normalizeValue(x, xDomain) * 100}%` },
              ]}
              variant="caption"
            >
              {label}
            </ThemedText>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: "row", gap: SPACING.xs },
  gridLine: { backgroundColor: colors.divider, height: 1 },
  plot: { height: PLOT_HEIGHT, justifyContent: "space-between", paddingVertical: PLOT_PADDING },
  xLabel: { position: "absolute", width: X_LABEL_WIDTH },
  yLabels: { justifyContent: "space-between" },
}));
