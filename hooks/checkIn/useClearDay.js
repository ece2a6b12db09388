import { clearCheckIn, reinsertCheckIn } from "../../actions/checkIns";
import { useShowToast } from "../../context/toast";
import { celebrateBadges } from "../navigation";
import { useSaveAction } from "../useAction";

/** Returns a function that clears the check-in of date and offers Undo. */
export function useClearDay(date) {
  const showToast = useShowToast();
  const runClearCheckIn = useSaveAction(clearCheckIn);
  const runReinsertCheckIn = useSaveAction(reinsertCheckIn);

  async function undoClear(checkIn) {
    const { isSuccess, result } = await runReinsertCheckIn(checkIn);

    if (isSuccess) {
      celebrateBadges(result.newBadgeIds);
    }
  }

  return async function clearDay() {
    const { result } = await runClearCheckIn({ date });

    if (result?.removedCheckIn) {
      showToast({
        action: { label: "Undo", onPress: () => undoClear(result.removedCheckIn) },
        message: "Check-in cleared",
      });
    }
  };
}
