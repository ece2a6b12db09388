import { StyleSheet } from "react-native";
import { LAYOUT, SPACING } from "../../design";

export const layoutStyles = StyleSheet.create({
  /** The padded, centered column that holds the content of a screen. */
  column: {
    alignSelf: "center",
    maxWidth: LAYOUT.maxContentWidth + 2 * SPACING.lg,
    paddingHorizontal: SPACING.lg,
    width: "100%",
  },
  fill: { flex: 1 },
  row: { alignItems: "center", flexDirection: "row", gap: SPACING.sm },
  /** Two items at opposite ends of a line, which wrap when large text needs the room. */
  splitRow: {
    alignItems: "baseline",
    columnGap: SPACING.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
