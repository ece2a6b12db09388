import { BadgeGrid } from "../../components/badges";
import { Screen, TitleBar } from "../../components/ui";
import { useBadgeStatuses } from "../../hooks/badges/useBadgeStatuses";
import { openBadge } from "../../hooks/navigation";

export default function BadgesRoute() {
  const badges = useBadgeStatuses();
  const earnedCount = badges.filter(({ earnedOnDate }) => earnedOnDate !== null).length;

  return (
    <Screen isTab>
      <TitleBar
        subtitle={
          earnedCount === 0
            ? "They come one day at a time"
            : `${earnedCount} of ${badges.length} earned, and yours to keep`
        }
        title="Badges"
      />
      <BadgeGrid badges={badges} onOpenBadge={openBadge} />
    </Screen>
  );
}
