import { StyleSheet } from "react-native";
import { SPACING } from "../../design";
import ThemedText from "./ThemedText";

export default function SectionLabel({ children }) {
  return (
    <ThemedText color="secondaryText" role="heading" style={styles.label} variant="overline">
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xxs, paddingTop: SPACING.xs },
});
