import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import { Card, CardHeader, CircleButton, layoutStyles } from "../ui";

/** A dismissible suggestion. children are its buttons. */
export default function PromptCard({ children, message, onDismiss, title }) {
  return (
    <Card>
      <View style={styles.header}>
        <View style={layoutStyles.fill}>
          <CardHeader description={message} title={title} />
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
