import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import { ThemedText, useLayoutMode } from "../ui";

export default function BadgeDescription({ badge, status }) {
  const { titleVariant } = useLayoutMode();

  return (
    <View style={styles.container}>
      <ThemedText color="secondaryText" isCentered variant="overline">
        {status}
      </ThemedText>
      <ThemedText isCentered role="heading" variant={titleVariant}>
        {badge.title}
      </ThemedText>
      <ThemedText color="secondaryText" isCentered>
        {badge.description}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.sm },
});
