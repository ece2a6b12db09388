import { useDeferredValue } from "react";
import { isStreakBadge, listBadgeStatuses } from "../../utils/badgeRules";
import { useAppStore, useCheckIns, useSetting, useToday } from "../useAppStore";

/** Returns the statuses of the badges on show. Streak badges are still earned while hidden. */
export function useBadgeStatuses() {
  // Progress reads the whole history, so it follows a check-in in a background render.
  const checkIns = useDeferredValue(useCheckIns());
  const earnedBadges = useAppStore((state) => state.earnedBadges);
  const showsStreaks = useSetting("showStreaks");
  const today = useToday();

  return listBadgeStatuses({ checkIns, earnedBadges, today }).filter(
    ({ id }) => showsStreaks || !isStreakBadge(id)
  );
}
