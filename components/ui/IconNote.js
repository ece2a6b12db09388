import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING, TYPOGRAPHY } from "../../design";
import Icon from "./Icon";
import ThemedText from "./ThemedText";

/** A footnote with a leading icon. */
export default function IconNote({ children, color = "secondaryText", icon }) {
  const lineHeight = TYPOGRAPHY.footnote.lineHeight * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon color={color} name={icon} size={15} />
      </View>
      <ThemedText color={color} style={styles.text} variant="footnote">
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: "center" },
  row: { flexDirection: "row", gap: SPACING.xs },
  text: { flexShrink: 1 },
});
