import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { SPACING } from "../../design";
import { getMonth } from "../../utils/localDates";
import { CheckInCard } from "../checkIn";
import { SectionLabel } from "../ui";

/** A check-in, under its month's heading unless the item above, at previousDate, shares it. */
export default function NoteListItem({ checkIn, onOpenDay, previousDate = "", tags }) {
  const { formatDate } = useDateFormatter();

  return (
    <View style={styles.item}>
      {getMonth(checkIn.date) === getMonth(previousDate) ? null : (
        <SectionLabel>{formatDate(checkIn.date, "monthAndYear")}</SectionLabel>
      )}
      <CheckInCard checkIn={checkIn} onOpenDay={onOpenDay} tags={tags} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
