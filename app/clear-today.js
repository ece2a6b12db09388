import { Sheet, SheetConfirmation } from "../components/ui";
import { useClearToday } from "../hooks/today/useClearToday";

export default function ClearTodayRoute() {
  const clearToday = useClearToday();

  return (
    <Sheet>
      <SheetConfirmation
        confirmLabel="Clear today"
        message="This removes today’s check-in and anything you added to it."
        onConfirm={clearToday}
        title="Clear this check-in?"
      />
    </Sheet>
  );
}
