import { useDateFormatter } from "../../context/locale";
import { OutcomeMarker } from "../checkIn";
import MonthGrid from "./MonthGrid";
import PeriodCard from "./PeriodCard";
import PeriodTotalsCard from "./PeriodTotalsCard";

export default function MonthView({ counts, month, onNext, onOpenDay, onPrevious, weeks }) {
  const { formatDate } = useDateFormatter();

  return (
    <>
      <PeriodCard
        onNext={onNext}
        onPrevious={onPrevious}
        renderMarker={(outcome) => <OutcomeMarker outcome={outcome} size={16} />}
        title={formatDate(month, "monthAndYear")}
        unitName="month"
      >
        <MonthGrid onOpenDay={onOpenDay} weeks={weeks} />
      </PeriodCard>
      <PeriodTotalsCard counts={counts} />
    </>
  );
}
