import { ClearTodayConfirmation } from "../components/today";
import { Sheet } from "../components/ui";
import { useClearToday } from "../hooks/today/useClearToday";

export default function ClearTodayRoute() {
  const clearToday = useClearToday();

  return (
    <Sheet>
      <ClearTodayConfirmation onClear={clearToday} />
    </Sheet>
  );
}
