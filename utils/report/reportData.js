import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { summarizeMonth } from "../calendarGrid";
import { sliceByDate, sliceUntil } from "../datedRecords";
import { getMonth, listMonths } from "../localDates";
import { countOutcomes, filterByOutcome } from "../outcomeCounts";
import { summarizePatterns } from "../patterns";
import { countOutcomesByWeekday } from "../statsSummary";
import { countTagUses, listTopTags } from "../tags";
import { calculateTrendPoints } from "../weightSummary";
import { selectFittingNotes } from "./noteFitting";
import { getPaperSize, PAGE_LAYOUT } from "./pageLayout";
import { countPeriodDays } from "./reportPeriod";

/**
 * Returns the contents of the PDF for the store's state. period must pass getPeriodError. `notes`
 * and `weight` are null unless they are included and the period has some.
 */
export function buildReport(state, { includesNotes = false, includesWeight = false, period }) {
  const { locale, settings, tags, today } = state;
  const { firstWeekday } = locale;
  const checkIns = sliceByDate(state.checkIns, period.startDate, period.endDate);
  const weekdays = countOutcomesByWeekday(checkIns, firstWeekday);
  const weight = includesWeight && settings.weightEnabled ? selectWeight(state, period) : null;
  const notes = includesNotes ? selectNotes(checkIns, weight !== null) : null;

  return {
    counts: countOutcomes(checkIns),
    dayCount: countPeriodDays(period),
    locale,
    months: listPeriodMonths({ checkIns, firstWeekday, today }, period),
    notes,
    pageCount: notes || weight ? 2 : 1,
    paperSize: getPaperSize(locale.regionCode),
    patterns: summarizePatterns({ checkIns, tags, weekdays }),
    period,
    tags: countOutcomesByTag(checkIns, tags),
    today,
    weekdays,
    weight,
  };
}

/** Returns summarizeMonth's result for each month, with isOutsidePeriod on each day. */
function listPeriodMonths(monthOptions, { endDate, startDate }) {
  const annotateDay = (day) =>
    day && { ...day, isOutsidePeriod: day.date < startDate || day.date > endDate };

  return listMonths(getMonth(startDate), getMonth(endDate))
    .map((month) => summarizeMonth({ ...monthOptions, month }))
    .map((summary) => ({
      ...summary,
      weeks: summary.weeks.map((days) => days.map(annotateDay)),
    }));
}

function countOutcomesByTag(checkIns, tags) {
  const goodCounts = countTagUses(filterByOutcome(checkIns, GOOD));
  const challengingCounts = countTagUses(filterByOutcome(checkIns, CHALLENGING));

  return listTopTags(checkIns, tags, tags.length).map(({ id, name }) => ({
    challengingCount: challengingCounts.get(id) ?? 0,
    goodCount: goodCounts.get(id) ?? 0,
    name,
  }));
}

function selectWeight({ settings, weightEntries }, { endDate, startDate }) {
  const allPoints = calculateTrendPoints(sliceUntil(weightEntries, endDate));
  const points = sliceByDate(allPoints, startDate, endDate);

  return points.length > 0 ? { points, unit: settings.weightUnit } : null;
}

function selectNotes(checkIns, hasWeight) {
  const { contentHeight, notesHeaderHeight, weightHeight } = PAGE_LAYOUT;
  const availableHeight = contentHeight - notesHeaderHeight - (hasWeight ? weightHeight : 0);
  const checkInsWithNotes = checkIns.filter(({ note }) => note !== null);

  if (checkInsWithNotes.length === 0) {
    return null;
  }

  return {
    checkIns: selectFittingNotes(checkInsWithNotes, availableHeight),
    totalCount: checkInsWithNotes.length,
  };
}
