import { MIN_CHECK_INS_FOR_STATS } from "../../constants/limits";
import { useLocale } from "../../context/locale";
import { summarizeStats } from "../../utils/statsSummary";
import { getWeekLimits, getWeekRange } from "../../utils/weekSummary";
import { useCheckIns, useSetting, useToday } from "../useAppStore";

export function useStatsViewModel() {
  const checkIns = useCheckIns();
  const today = useToday();
  const maxStreakLength = useSetting("maxStreakLength");
  const isWeightEnabled = useSetting("weightEnabled");
  const showsStreaks = useSetting("showStreaks");
  const { firstWeekday } = useLocale();
  const stats = summarizeStats({ checkIns, maxStreakLength, today });

  return {
    isEmpty: stats.allTime.loggedCount < MIN_CHECK_INS_FOR_STATS,
    isWeightEnabled,
    showsStreaks,
    stats,
    weekRange: getWeekRange(getWeekLimits({ checkIns, firstWeekday, today }).initialStartDate),
  };
}
