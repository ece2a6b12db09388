import { StyleSheet } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { SPACING } from "../../design";
import { OutcomeMarker } from "../checkIn";
import { Card, PeriodSwitcher } from "../ui";
import MonthGrid from "./MonthGrid";
import OutcomeLegend from "./OutcomeLegend";
import PeriodTotalsCard from "./PeriodTotalsCard";

export default function MonthView({ counts, month, onNext, onOpenDay, onPrevious, weeks }) {
  const { formatDate } = useDateFormatter();

  return (
    <>
      <Card style={styles.card}>
        <PeriodSwitcher
          onNext={onNext}
          onPrevious={onPrevious}
          title={formatDate(month, "monthAndYear")}
          unitName="month"
        >
          <MonthGrid onOpenDay={onOpenDay} weeks={weeks} />
        </PeriodSwitcher>
        <OutcomeLegend renderMarker={(outcome) => <OutcomeMarker outcome={outcome} size={16} />} />
      </Card>
      <PeriodTotalsCard counts={counts} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xs },
});
