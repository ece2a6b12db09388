import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";

/** Lays children out in columnCount equal columns. */
export default function Grid({ children, columnCount }) {
  // Rounded down, so that the widths of a row never exceed 100%.
  const widthStyle = { width: `${Math.floor(10000 / columnCount) / 100}%` };

  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, widthStyle]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: SPACING.xxs },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xxs },
});
