import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { SPACING } from "../../design";
import { Card, layoutStyles, ThemedText, Touchable } from "../ui";
import BadgeIcon from "./BadgeIcon";
import { describeRequirement } from "./badgeText";

export default function BadgeGridItem({ badge, onOpenBadge }) {
  const { formatDate } = useDateFormatter();
  const isEarned = badge.earnedOnDate !== null;
  const caption = isEarned
    ? formatDate(badge.earnedOnDate, "shortDate")
    : describeRequirement(badge);

  return (
    <Touchable
      aria-label={`${badge.title}, ${isEarned ? "earned" : "locked,"} ${caption}`}
      onPress={() => onOpenBadge(badge.id)}
      style={layoutStyles.fill}
    >
      <Card style={styles.card}>
        <BadgeIcon badge={badge} isEarned={isEarned} size={76} />
        <View style={styles.text}>
          <ThemedText isCentered variant="label">
            {badge.title}
          </ThemedText>
          <ThemedText color="secondaryText" isCentered variant="caption">
            {caption}
          </ThemedText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
  text: { alignSelf: "stretch", gap: 1 },
});
