import { useLocale } from "../../context/locale";
import { findNextBadge } from "../../utils/badgeRules";
import { summarizeToday } from "../../utils/todaySummary";
import { useBadgeStatuses } from "../badges/useBadgeStatuses";
import { useDayEditor } from "../checkIn/useDayEditor";
import { useCheckIns, useSetting, useToday } from "../useAppStore";
import { useTodayPrompt } from "./useTodayPrompt";

export function useTodayViewModel() {
  const checkIns = useCheckIns();
  const today = useToday();
  const maxStreakLength = useSetting("maxStreakLength");
  const showsStreaks = useSetting("showStreaks");
  const { firstWeekday } = useLocale();
  const badgeStatuses = useBadgeStatuses();
  const editor = useDayEditor(today);
  const prompt = useTodayPrompt(editor);

  return {
    editor,
    nextBadge: findNextBadge(badgeStatuses),
    prompt,
    showsStreaks,
    summary: summarizeToday({ checkIns, firstWeekday, maxStreakLength, today }),
    today,
  };
}
