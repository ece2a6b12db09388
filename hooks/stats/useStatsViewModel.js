import { MIN_CHECK_INS_FOR_STATS } from "../../constants/limits";
import { useLocale } from "../../context/locale";
import { sliceUntil } from "../../utils/datedRecords";
import { summarizePatterns } from "../../utils/patterns";
import { summarizeStats } from "../../utils/statsSummary";
import { getWeekLimits, getWeekRange } from "../../utils/weekSummary";
import { useCheckIns, useSetting, useTags, useToday } from "../useAppStore";

export function useStatsViewModel() {
  const checkIns = useCheckIns();
  const tags = useTags();
  const today = useToday();
  const maxStreakLength = useSetting("maxStreakLength");
  const isWeightEnabled = useSetting("weightEnabled");
  const showsStreaks = useSetting("showStreaks");
  const { firstWeekday } = useLocale();
  const stats = summarizeStats({ checkIns, firstWeekday, maxStreakLength, today });

  return {
    isEmpty: stats.allTime.loggedCount < MIN_CHECK_INS_FOR_STATS,
    isWeightEnabled,
    patterns: summarizePatterns({
      checkIns: sliceUntil(checkIns, today),
      tags,
      weekdays: stats.weekdays,
    }),
    showsStreaks,
    stats,
    weekRange: getWeekRange(getWeekLimits({ checkIns, firstWeekday, today }).initialStartDate),
  };
}
