import { listDaysWithStreaks } from "./calendarGrid";
import { getHistoryStartDate, sliceByDate, sliceUntil } from "./datedRecords";
import { addDays, DAYS_PER_WEEK, getFirstDateOfWeek } from "./localDates";
import { countOutcomes } from "./outcomeCounts";
import { listTopTags } from "./tags";

const TOP_TAG_COUNT = 5;

export function getWeekRange(startDate) {
  return { endDate: addDays(startDate, DAYS_PER_WEEK - 1), startDate };
}

/** Returns the start dates of the first and last viewable weeks, and of the week to open on. */
export function getWeekLimits({ checkIns, firstWeekday, today }) {
  const firstStartDate = getFirstDateOfWeek(getHistoryStartDate(checkIns, today), firstWeekday);
  const lastStartDate = getFirstDateOfWeek(today, firstWeekday);
  const hasPastWeek = firstStartDate < lastStartDate;

  return {
    firstStartDate,
    initialStartDate: hasPastWeek ? addDays(lastStartDate, -DAYS_PER_WEEK) : lastStartDate,
    lastStartDate,
  };
}

export function sliceWeek(checkIns, startDate) {
  return sliceByDate(checkIns, startDate, getWeekRange(startDate).endDate);
}

export function summarizeWeek({ checkIns, startDate, tags, today }) {
  const range = getWeekRange(startDate);
  const weekCheckIns = sliceUntil(sliceWeek(checkIns, startDate), today);

  return {
    counts: countOutcomes(weekCheckIns),
    days: listDaysWithStreaks({ ...range, checkIns, today }),
    notedCheckIns: weekCheckIns.filter(({ note }) => note !== null),
    previousCounts: countOutcomes(sliceWeek(checkIns, addDays(startDate, -DAYS_PER_WEEK))),
    range,
    topTags: listTopTags(weekCheckIns, tags, TOP_TAG_COUNT),
  };
}
