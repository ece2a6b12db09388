import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../design";
import ThemedText from "./ThemedText";
import { useLayoutMode } from "./useLayoutMode";

const MAX_MESSAGE_WIDTH = 300;

/** A centered illustration, title and message. isProminent makes it fill a screen. */
export default function IllustratedMessage({ illustration, isProminent = false, message, title }) {
  const { titleVariant } = useLayoutMode();
  const maxWidth = MAX_MESSAGE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={[styles.container, isProminent && styles.prominent]}>
      {illustration}
      <View style={styles.text}>
        <ThemedText isCentered role="heading" variant={isProminent ? titleVariant : "heading"}>
          {title}
        </ThemedText>
        <ThemedText
          color="secondaryText"
          isCentered
          style={[styles.message, { maxWidth }]}
          variant={isProminent ? "bodyLarge" : "body"}
        >
          {message}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.sm },
  message: { alignSelf: "center", width: "100%" },
  prominent: { flexGrow: 1, gap: SPACING.xl, justifyContent: "center" },
  text: { gap: SPACING.xs, maxWidth: 400, width: "100%" },
});
