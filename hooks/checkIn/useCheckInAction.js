import { router } from "expo-router";
import { isStreakBadge } from "../../utils/badgeRules";
import { useSaveAction } from "../useAction";
import { useSetting } from "../useAppStore";

/** Like useSaveAction, for an action of actions/checkIns. It celebrates the badges it earns. */
export function useCheckInAction(action) {
  const runAction = useSaveAction(action);
  const showsStreaks = useSetting("showStreaks");

  return async function runAndCelebrate(input) {
    const { isSuccess, result } = await runAction(input);
    const badgeIds = (result?.newBadgeIds ?? []).filter((id) => showsStreaks || !isStreakBadge(id));

    if (badgeIds.length > 0) {
      router.push({ params: { badgeIds: badgeIds.join(",") }, pathname: "/celebration" });
    }

    return { isSuccess, result };
  };
}
