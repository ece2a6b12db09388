import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import { BadgeIcon, BadgeProgress } from "../badges";
import { SceneIllustration } from "../illustrations";
import { Card, layoutStyles, ThemedText, Touchable } from "../ui";

/** badge is null when no badge is left to work towards. */
export default function NextBadgeCard({ badge, onOpenBadge }) {
  if (!badge) {
    return (
      <Card style={layoutStyles.row}>
        <SceneIllustration name="streak" size={52} />
        <View style={layoutStyles.fill}>
          <ThemedText variant="bodyStrong">Every milestone reached</ThemedText>
          <ThemedText color="secondaryText" variant="footnote">
            Your badges are yours to keep.
          </ThemedText>
        </View>
      </Card>
    );
  }

  return (
    <Touchable onPress={() => onOpenBadge(badge.id)}>
      <Card style={layoutStyles.row}>
        <BadgeIcon badge={badge} isEarned={false} size={52} />
        <View style={styles.details}>
          <ThemedText color="secondaryText" variant="overline">
            Next badge
          </ThemedText>
          <BadgeProgress badge={badge} label={badge.title} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: SPACING.xxs / 2 },
});
