import { useLocalSearchParams } from "expo-router";
import { BadgeCelebration } from "../components/badges";
import { RedirectToToday } from "../components/navigation";
import { Sheet } from "../components/ui";
import { useBadgeStatuses } from "../hooks/badges/useBadgeStatuses";

export default function CelebrationRoute() {
  const badgeIds = String(useLocalSearchParams().badgeIds).split(",");
  const badges = useBadgeStatuses().filter(
    ({ earnedOnDate, id }) => earnedOnDate !== null && badgeIds.includes(id)
  );

  if (badges.length === 0) {
    return <RedirectToToday />;
  }

  return (
    <Sheet>
      <BadgeCelebration badges={badges} />
    </Sheet>
  );
}
