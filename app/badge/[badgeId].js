import { useLocalSearchParams } from "expo-router";
import { BadgeDetail } from "../../components/badges";
import { RedirectToToday } from "../../components/navigation";
import { Sheet } from "../../components/ui";
import { useBadgeStatuses } from "../../hooks/badges/useBadgeStatuses";

export default function BadgeRoute() {
  const { badgeId } = useLocalSearchParams();
  const badge = useBadgeStatuses().find(({ id }) => id === badgeId);

  if (!badge) {
    return <RedirectToToday />;
  }

  return (
    <Sheet>
      <BadgeDetail badge={badge} />
    </Sheet>
  );
}
