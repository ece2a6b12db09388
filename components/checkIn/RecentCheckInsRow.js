import { View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import { OUTCOME_ILLUSTRATION_HEIGHT, OutcomeIllustration } from "../illustrations";
import { layoutStyles, selectStyles, SpringIn, ThemedText, useLayoutMode } from "../ui";
import DayButton from "./DayButton";

const GROUND_HEIGHT = 4;
const UNIFORM_SPROUT_LEVEL = 3;

/** Seven days, from listDaysWithStreaks, as plants. Without showsStreaks, sprouts are equally tall. */
export default function RecentCheckInsRow({ days, onOpenDay, showsStreaks }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.ground} />
      {days.map((day) => (
        <DayButton day={day} key={day.date} onOpenDay={onOpenDay} style={layoutStyles.fill}>
          <DayColumn
            {...day}
            streakLength={showsStreaks ? day.streakLength : UNIFORM_SPROUT_LEVEL}
          />
        </DayButton>
      ))}
    </View>
  );
}

function DayColumn({ date, isToday, outcome, streakLength }) {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const { isLargeText } = useLayoutMode();

  return (
    <>
      <SpringIn key={outcome} transformOrigin="bottom">
        <OutcomeIllustration
          outcome={outcome}
          seedColor={isToday ? "text" : "outline"}
          streakLength={streakLength}
        />
      </SpringIn>
      <View style={selectStyles(styles, "weekday", { today: isToday })}>
        <ThemedText
          color={isToday ? "onPrimary" : "secondaryText"}
          numberOfLines={1}
          variant="caption"
        >
          {formatDate(date, isLargeText ? "narrowWeekday" : "shortWeekday")}
        </ThemedText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ground: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.pill,
    height: GROUND_HEIGHT,
    left: 0,
    position: "absolute",
    right: 0,
    top: OUTCOME_ILLUSTRATION_HEIGHT,
  },
  row: { flexDirection: "row" },
  today: { backgroundColor: colors.primary },
  weekday: {
    alignItems: "center",
    alignSelf: "center",
    borderRadius: RADIUS.pill,
    marginTop: GROUND_HEIGHT + SPACING.xs,
    maxWidth: 40,
    paddingVertical: 3,
    width: "100%",
  },
}));
