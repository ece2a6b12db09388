import { useState } from "react";
import { useLocale } from "../../context/locale";
import { buildMonthGrid, getHistoryStartDate } from "../../utils/calendarGrid";
import { sliceMonth, sliceUntil } from "../../utils/datedRecords";
import { addMonths, getMonth } from "../../utils/localDates";
import { clampValue } from "../../utils/ordering";
import { countOutcomes } from "../../utils/outcomeCounts";
import { useCheckIns, useToday } from "../useAppStore";

export function useMonthViewModel() {
  const checkIns = useCheckIns();
  const today = useToday();
  const { firstWeekday } = useLocale();
  const [selectedMonth, selectMonth] = useState(null);
  const firstMonth = getMonth(getHistoryStartDate(checkIns, today));
  const lastMonth = getMonth(today);
  const month = clampValue(selectedMonth ?? lastMonth, firstMonth, lastMonth);

  return {
    counts: countOutcomes(sliceUntil(sliceMonth(checkIns, month), today)),
    month,
    onNext: month < lastMonth ? () => selectMonth(addMonths(month, 1)) : null,
    onPrevious: month > firstMonth ? () => selectMonth(addMonths(month, -1)) : null,
    weeks: buildMonthGrid({ checkIns, firstWeekday, month, today }),
  };
}
