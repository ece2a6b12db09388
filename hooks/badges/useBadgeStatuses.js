import { listBadgeStatuses } from "../../utils/badgeRules";
import { useAppStore, useCheckIns, useToday } from "../useAppStore";

export function useBadgeStatuses() {
  const checkIns = useCheckIns();
  const earnedBadges = useAppStore((state) => state.earnedBadges);
  const today = useToday();

  return listBadgeStatuses({ checkIns, earnedBadges, today });
}
