import { useState } from "react";
import { useLocale } from "../../context/locale";
import { summarizeMonth, summarizeYear } from "../../utils/calendarGrid";
import { getHistoryStartDate } from "../../utils/datedRecords";
import { addMonths, getMonth, getYear } from "../../utils/localDates";
import { clampValue } from "../../utils/ordering";
import { useCheckIns, useToday } from "../useAppStore";

const MONTHS_PER_YEAR = 12;

/** monthView and yearView are the props of those views, and null unless viewName selects them. */
export function useCalendarViewModel() {
  const checkIns = useCheckIns();
  const today = useToday();
  const { firstWeekday } = useLocale();
  const [viewName, setViewName] = useState("month");
  // null follows the current month, including across midnight.
  const [pastMonth, setPastMonth] = useState(null);
  const firstMonth = getMonth(getHistoryStartDate(checkIns, today));
  const lastMonth = getMonth(today);
  const month = clampValue(pastMonth ?? lastMonth, firstMonth, lastMonth);
  const year = getYear(month);

  function selectMonth(nextMonth) {
    setPastMonth(nextMonth < lastMonth ? nextMonth : null);
  }

  function openMonth(nextMonth) {
    selectMonth(nextMonth);
    setViewName("month");
  }

  function createStepHandler(isEnabled, monthCount) {
    return isEnabled ? () => selectMonth(addMonths(month, monthCount)) : null;
  }

  function getMonthView() {
    return {
      ...summarizeMonth({ checkIns, firstWeekday, month, today }),
      onNext: createStepHandler(month < lastMonth, 1),
      onPrevious: createStepHandler(month > firstMonth, -1),
    };
  }

  function getYearView() {
    return {
      ...summarizeYear({ checkIns, firstWeekday, today, year }),
      firstMonth,
      lastMonth,
      onNext: createStepHandler(year < getYear(lastMonth), MONTHS_PER_YEAR),
      onOpenMonth: openMonth,
      onPrevious: createStepHandler(year > getYear(firstMonth), -MONTHS_PER_YEAR),
    };
  }

  return {
    monthView: viewName === "month" ? getMonthView() : null,
    setViewName,
    viewName,
    yearView: viewName === "year" ? getYearView() : null,
  };
}
