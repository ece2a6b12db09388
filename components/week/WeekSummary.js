import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { SPACING } from "../../design";
import { getYear } from "../../utils/localDates";
import { formatCount } from "../../utils/textFormats";
import { CheckInCard, RecentCheckInsRow } from "../checkIn";
import { TopTagsCard } from "../tags";
import { Card, PeriodSwitcher, SectionLabel, ThemedText } from "../ui";
import WeekCountsCard from "./WeekCountsCard";

/** week is the result of summarizeWeek. */
export default function WeekSummary({
  onNext,
  onOpenDay,
  onPrevious,
  showsStreaks,
  tags,
  today,
  week,
}) {
  const { formatDate, formatDateRange } = useDateFormatter();
  const { counts, days, notedCheckIns, previousCounts, range, topTags } = week;
  const yearSuffix =
    getYear(range.endDate) === getYear(today) ? "" : `, ${formatDate(range.endDate, "year")}`;

  return (
    <>
      <Card style={styles.card}>
        <PeriodSwitcher
          onNext={onNext}
          onPrevious={onPrevious}
          title={formatDateRange(range, "shortMonthAndDay") + yearSuffix}
          unitName="week"
        >
          <View style={styles.content}>
            <RecentCheckInsRow days={days} onOpenDay={onOpenDay} showsStreaks={showsStreaks} />
            <ThemedText color="secondaryText" isCentered>
              {describeWeek(counts)}
            </ThemedText>
          </View>
        </PeriodSwitcher>
      </Card>
      {counts.loggedCount > 0 ? (
        <WeekCountsCard counts={counts} previousCounts={previousCounts} />
      ) : null}
      {topTags.length > 0 ? <TopTagsCard groups={[{ tags: topTags }]} /> : null}
      {notedCheckIns.length > 0 ? <SectionLabel>Notes</SectionLabel> : null}
      {notedCheckIns.map((checkIn) => (
        <CheckInCard checkIn={checkIn} key={checkIn.date} onOpenDay={onOpenDay} tags={tags} />
      ))}
    </>
  );
}

function describeWeek({ challengingCount, goodCount, loggedCount }) {
  if (loggedCount === 0) {
    return "Nothing is logged for this week, and that’s all right.";
  }

  const opening = `You checked in on ${formatCount(loggedCount, "day")}.`;

  return challengingCount >= goodCount
    ? `${opening} Showing up when things are hard is a real kind of care.`
    : `${opening} Take a moment to notice what helped.`;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  content: { gap: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
});
