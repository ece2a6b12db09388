/** Returns the counts of importData, and its range of dates, which is null without records. */
export function summarizeImportData({ checkIns, weightEntries }) {
  const dates = [...checkIns, ...weightEntries].map(({ date }) => date).sort();

  return {
    checkInCount: checkIns.length,
    noteCount: checkIns.filter(({ note }) => note !== null).length,
    range: dates.length > 0 ? { endDate: dates.at(-1), startDate: dates[0] } : null,
    weightCount: weightEntries.length,
  };
}
