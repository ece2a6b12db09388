import { StyleSheet, View } from "react-native";
import ThemedText from "./ThemedText";

/** A ThemedText as tall as the tallest of alternatives, so a change between them moves nothing. */
export default function StableHeightText({ alternatives = [], children, ...textProps }) {
  return (
    <View style={styles.row}>
      {alternatives.map((alternative) => (
        <View aria-hidden key={alternative} style={styles.spacer}>
          <ThemedText variant={textProps.variant}>{alternative}</ThemedText>
        </View>
      ))}
      <ThemedText {...textProps} style={styles.text}>
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end", flexDirection: "row" },
  // The margin cancels the width, so a spacer contributes only its height.
  spacer: { marginRight: "-100%", opacity: 0, width: "100%" },
  text: { width: "100%" },
});
