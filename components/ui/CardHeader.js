import { StyleSheet, View } from "react-native";
import ThemedText from "./ThemedText";

export default function CardHeader({ description, title }) {
  return (
    <View style={styles.header}>
      <ThemedText role="heading" variant="bodyStrong">
        {title}
      </ThemedText>
      {description ? (
        <ThemedText color="secondaryText" variant="footnote">
          {description}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
});
