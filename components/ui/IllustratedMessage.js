import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import ThemedText from "./ThemedText";

/** A centered illustration, title and message. isProminent makes it fill a screen. */
export default function IllustratedMessage({ illustration, isProminent = false, message, title }) {
  return (
    <View style={[styles.container, isProminent && styles.prominent]}>
      {illustration}
      <View style={styles.text}>
        <ThemedText isCentered role="heading" variant={isProminent ? "title" : "heading"}>
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" isCentered variant={isProminent ? "bodyLarge" : "body"}>
          {message}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.sm },
  prominent: { flexGrow: 1, gap: SPACING.xl, justifyContent: "center" },
  text: { gap: SPACING.xs, maxWidth: 400, width: "100%" },
});
