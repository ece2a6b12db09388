import { MonthView } from "../../components/calendar";
import { Screen, TitleBar } from "../../components/ui";
import { useMonthViewModel } from "../../hooks/calendar/useMonthViewModel";
import { openDay } from "../../hooks/navigation";

export default function CalendarRoute() {
  const monthViewModel = useMonthViewModel();

  return (
    <Screen isTab>
      <TitleBar subtitle="Every day you noticed counts" title="Calendar" />
      <MonthView {...monthViewModel} onOpenDay={openDay} />
    </Screen>
  );
}
