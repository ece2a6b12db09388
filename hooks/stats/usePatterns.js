import { useLocale } from "../../context/locale";
import { sliceUntil } from "../../utils/datedRecords";
import { summarizePatterns } from "../../utils/patterns";
import { countOutcomesByMonth, countOutcomesByWeekday } from "../../utils/statsSummary";
import { useCheckIns, useTags, useToday } from "../useAppStore";

/** Returns the props of PatternsSection. */
export function usePatterns() {
  const checkIns = useCheckIns();
  const tags = useTags();
  const today = useToday();
  const { firstWeekday } = useLocale();
  const history = sliceUntil(checkIns, today);
  const weekdays = countOutcomesByWeekday(history, firstWeekday);

  return {
    months: countOutcomesByMonth(history, today),
    patterns: summarizePatterns({ checkIns: history, tags, weekdays }),
    weekdays,
  };
}
