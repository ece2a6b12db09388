import { StyleSheet } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { SPACING } from "../../design";
import { DAYS_PER_WEEK } from "../../utils/localDates";
import { Grid, selectStyles, ThemedText, Touchable } from "../ui";
import DayMarks from "./DayMarks";
import PeriodCard from "./PeriodCard";
import PeriodTotalsCard from "./PeriodTotalsCard";

const MAX_WEEKS_PER_MONTH = 6;

/** Only the months from firstMonth to lastMonth can be opened. */
export default function YearView({
  counts,
  firstMonth,
  lastMonth,
  months,
  onNext,
  onOpenMonth,
  onPrevious,
  year,
}) {
  return (
    <>
      <PeriodCard
        onNext={onNext}
        onPrevious={onPrevious}
        renderMarker={(outcome) => (
          <DayMarks columnCount={1} rowCount={1} weeks={[[{ outcome }]]} width={14} />
        )}
        title={year}
        unitName="year"
      >
        <Grid columnCount={3}>
          {months.map((summary) => (
            <MonthThumbnail
              {...summary}
              isDisabled={summary.month < firstMonth || summary.month > lastMonth}
              key={summary.month}
              onOpenMonth={onOpenMonth}
            />
          ))}
        </Grid>
      </PeriodCard>
      <PeriodTotalsCard counts={counts} />
    </>
  );
}

function MonthThumbnail({ counts, isDisabled, month, onOpenMonth, weeks }) {
  const { formatDate } = useDateFormatter();

  return (
    <Touchable
      aria-label={`${formatDate(month, "monthAndYear")}, ${counts.goodCount} good, ${counts.challengingCount} challenging`}
      disabled={isDisabled}
      onPress={() => onOpenMonth(month)}
      style={selectStyles(styles, "thumbnail", { disabled: isDisabled })}
    >
      <ThemedText color="secondaryText" variant="caption">
        {formatDate(month, "shortMonth")}
      </ThemedText>
      <DayMarks
        columnCount={DAYS_PER_WEEK}
        rowCount={MAX_WEEKS_PER_MONTH}
        weeks={weeks}
        width="100%"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  thumbnail: { gap: 2, paddingHorizontal: SPACING.xxs },
});
