import { MIN_CHECK_INS_FOR_STATS } from "../../constants/limits";
import { useLocale } from "../../context/locale";
import { summarizeStats } from "../../utils/statsSummary";
import { useCheckIns, useSetting, useToday } from "../useAppStore";

export function useStatsViewModel() {
  const checkIns = useCheckIns();
  const today = useToday();
  const maxStreakLength = useSetting("maxStreakLength");
  const isWeightEnabled = useSetting("weightEnabled");
  const { firstWeekday } = useLocale();
  const stats = summarizeStats({ checkIns, firstWeekday, maxStreakLength, today });

  return { isEmpty: stats.allTime.loggedCount < MIN_CHECK_INS_FOR_STATS, isWeightEnabled, stats };
}
