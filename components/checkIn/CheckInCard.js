import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { SPACING } from "../../design";
import { getDayOfMonth } from "../../utils/localDates";
import { listTagNames } from "../../utils/tags";
import { describeOutcome } from "../../utils/textFormats";
import { Card, layoutStyles, ThemedText, Touchable } from "../ui";
import CheckInDetails from "./CheckInDetails";
import OutcomeMarker from "./OutcomeMarker";

export default function CheckInCard({ checkIn, onOpenDay, tags }) {
  const { formatDate } = useDateFormatter();
  const { date, note, outcome } = checkIn;
  const labelParts = [
    formatDate(date, "weekdayAndDate"),
    describeOutcome(outcome),
    note,
    ...listTagNames(checkIn, tags),
  ];

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(", ")} onPress={() => onOpenDay(date)}>
      <Card style={styles.card}>
        <View style={[layoutStyles.row, styles.card]}>
          <OutcomeMarker outcome={outcome} size={24} />
          <ThemedText
            style={layoutStyles.fill}
            variant="bodyStrong"
          >{`${formatDate(date, "weekday")} ${getDayOfMonth(date)}`}</ThemedText>
        </View>
        <CheckInDetails checkIn={checkIn} tags={tags} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
