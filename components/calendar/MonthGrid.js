import { View } from "react-native";
import { useDateFormatter, useLocale } from "../../context/locale";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import { getDayOfMonth, listWeekdays } from "../../utils/localDates";
import { DayButton, OutcomeMarker } from "../checkIn";
import { layoutStyles, selectStyles, ThemedText } from "../ui";

const MAX_DIGIT_FONT_SCALE = 1.5;

/** weeks is the result of buildMonthGrid. */
export default function MonthGrid({ onOpenDay, weeks }) {
  const styles = useStyles();
  const { firstWeekday } = useLocale();
  const { formatWeekday } = useDateFormatter();

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <ThemedText
            color="secondaryText"
            isCentered
            key={weekday}
            style={layoutStyles.fill}
            variant="caption"
          >
            {formatWeekday(weekday, "narrowWeekday")}
          </ThemedText>
        ))}
      </View>
      {weeks.map((days, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {days.map((day, columnIndex) => (
            <View key={columnIndex} style={layoutStyles.fill}>
              {day ? <DayCell day={day} onOpenDay={onOpenDay} /> : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function DayCell({ day, onOpenDay }) {
  const styles = useStyles();

  return (
    <DayButton
      day={day}
      onOpenDay={onOpenDay}
      style={selectStyles(styles, "cell", { future: day.isFuture, today: day.isToday })}
    >
      <ThemedText maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE} variant="caption">
        {getDayOfMonth(day.date)}
      </ThemedText>
      {day.isFuture ? null : <OutcomeMarker outcome={day.outcome} />}
    </DayButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignItems: "center",
    borderRadius: RADIUS.input,
    gap: 2,
    minHeight: 56,
    paddingVertical: SPACING.xxs,
  },
  future: { opacity: 0.4 },
  today: { backgroundColor: colors.surfaceVariant },
  week: { flexDirection: "row" },
  weekdays: { paddingBottom: SPACING.xxs },
}));
