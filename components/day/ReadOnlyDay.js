import { View } from "react-native";
import { OUTCOME_LABELS, UNLOGGED_LABEL } from "../../constants/outcomes";
import { useDateFormatter } from "../../context/locale";
import { useColors } from "../../context/theme";
import { OUTCOME_COLORS } from "../../design";
import { CheckInDetails, OutcomeMarker } from "../checkIn";
import { Card, IconNote, layoutStyles, ModalHeader, ThemedText, useCloseSheet } from "../ui";

/** checkIn is null for an unlogged date. */
export default function ReadOnlyDay({ checkIn, date, tags }) {
  const colors = useColors();
  const closeSheet = useCloseSheet();
  const { formatDate } = useDateFormatter();
  const outcome = checkIn?.outcome ?? null;
  const backgroundColor = colors[OUTCOME_COLORS[outcome]?.container ?? "surfaceVariant"];

  return (
    <>
      <ModalHeader
        onClose={closeSheet}
        subtitle={formatDate(date, "year")}
        title={formatDate(date, "weekdayAndDate")}
      />
      <Card style={{ backgroundColor }}>
        <View style={layoutStyles.row}>
          <OutcomeMarker outcome={outcome} size={36} />
          <ThemedText style={layoutStyles.fill} variant="heading">
            {OUTCOME_LABELS[outcome] ?? UNLOGGED_LABEL}
          </ThemedText>
        </View>
        {checkIn ? <CheckInDetails checkIn={checkIn} tags={tags} /> : null}
      </Card>
      <IconNote icon="lock">
        This day is read-only. You can change today and the six days before it.
      </IconNote>
    </>
  );
}
