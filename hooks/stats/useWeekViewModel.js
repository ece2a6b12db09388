import { useState } from "react";
import { useLocale } from "../../context/locale";
import { addDays, DAYS_PER_WEEK } from "../../utils/localDates";
import { getWeekLimits, summarizeWeek } from "../../utils/weekSummary";
import { useCheckIns, useSetting, useTags, useToday } from "../useAppStore";

export function useWeekViewModel() {
  const checkIns = useCheckIns();
  const tags = useTags();
  const today = useToday();
  const showsStreaks = useSetting("showStreaks");
  const { firstWeekday } = useLocale();
  const { firstStartDate, initialStartDate, lastStartDate } = getWeekLimits({
    checkIns,
    firstWeekday,
    today,
  });
  const [startDate, setStartDate] = useState(initialStartDate);

  return {
    onNext:
      startDate < lastStartDate ? () => setStartDate(addDays(startDate, DAYS_PER_WEEK)) : null,
    onPrevious:
      startDate > firstStartDate ? () => setStartDate(addDays(startDate, -DAYS_PER_WEEK)) : null,
    showsStreaks,
    tags,
    today,
    week: summarizeWeek({ checkIns, startDate, tags, today }),
  };
}
