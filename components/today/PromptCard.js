import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import { Card, CircleButton, layoutStyles, ThemedText } from "../ui";

/** A dismissible suggestion. children are its buttons. */
export default function PromptCard({ children, message, onDismiss, title }) {
  return (
    <Card>
      <View style={styles.header}>
        <View style={layoutStyles.fill}>
          <ThemedText role="heading" variant="bodyStrong">
            {title}
          </ThemedText>
          {message ? (
            <ThemedText color="secondaryText" variant="footnote">
              {message}
            </ThemedText>
          ) : null}
        </View>
        <View style={styles.dismissButton}>
          <CircleButton icon="close" label="Dismiss" onPress={onDismiss} />
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  dismissButton: { margin: -11 },
  header: { alignItems: "flex-start", flexDirection: "row", gap: SPACING.md },
});
