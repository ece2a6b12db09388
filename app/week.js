import { Screen, TitleBar, usePopRoute } from "../components/ui";
import { WeekSummary } from "../components/week";
import { openDay } from "../hooks/navigation";
import { useWeekViewModel } from "../hooks/stats/useWeekViewModel";

export default function WeekRoute() {
  const viewModel = useWeekViewModel();
  const popRoute = usePopRoute();

  return (
    <Screen>
      <TitleBar onBack={popRoute} title="Your week" />
      <WeekSummary {...viewModel} onOpenDay={openDay} />
    </Screen>
  );
}
