import { BadgeIcon, BadgeProgress } from "../badges";
import { SceneIllustration } from "../illustrations";
import { IllustratedCard, ThemedText, Touchable } from "../ui";

/** badge is null when no badge is left to work towards. */
export default function NextBadgeCard({ badge, onOpenBadge }) {
  if (!badge) {
    return (
      <IllustratedCard illustration={<SceneIllustration name="streak" size={52} />}>
        <ThemedText variant="bodyStrong">Every milestone reached</ThemedText>
        <ThemedText color="secondaryText" variant="footnote">
          Your badges are yours to keep.
        </ThemedText>
      </IllustratedCard>
    );
  }

  return (
    <Touchable onPress={() => onOpenBadge(badge.id)}>
      <IllustratedCard illustration={<BadgeIcon badge={badge} isEarned={false} size={52} />}>
        <ThemedText color="secondaryText" variant="overline">
          Next badge
        </ThemedText>
        <BadgeProgress badge={badge} label={badge.title} />
      </IllustratedCard>
    </Touchable>
  );
}
