import { clearCheckIn, reinsertCheckIn } from "../../actions/checkIns";
import { useShowToast } from "../../context/toast";
import { useCheckInAction } from "./useCheckInAction";

/** Returns a function that clears the check-in of date and offers Undo. */
export function useClearDay(date) {
  const showToast = useShowToast();
  const runClearCheckIn = useCheckInAction(clearCheckIn);
  const runReinsertCheckIn = useCheckInAction(reinsertCheckIn);

  return async function clearDay() {
    const { result } = await runClearCheckIn({ date });

    if (result?.removedCheckIn) {
      showToast({
        action: { label: "Undo", onPress: () => runReinsertCheckIn(result.removedCheckIn) },
        message: "Check-in cleared",
      });
    }
  };
}
