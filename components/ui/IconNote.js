import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import Icon from "./Icon";
import ThemedText from "./ThemedText";

/** A footnote with a leading icon. */
export default function IconNote({ children, color = "secondaryText", icon }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon color={color} name={icon} size={15} />
      </View>
      <ThemedText color={color} style={styles.text} variant="footnote">
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 1 },
  row: { flexDirection: "row", gap: SPACING.xs },
  text: { flexShrink: 1 },
});
