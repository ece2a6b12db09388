import { clearCheckIn, reinsertCheckIn } from "../../actions/checkIns";
import { useOfferUndo } from "../useOfferUndo";
import { useCheckInAction } from "./useCheckInAction";

/** Returns a function that clears the check-in of date and offers Undo. */
export function useClearDay(date) {
  const offerUndo = useOfferUndo();
  const runClearCheckIn = useCheckInAction(clearCheckIn);
  const runReinsertCheckIn = useCheckInAction(reinsertCheckIn);

  return async function clearDay() {
    const { result } = await runClearCheckIn({ date });

    if (result?.removedCheckIn) {
      offerUndo("Check-in cleared", () => runReinsertCheckIn(result.removedCheckIn));
    }
  };
}
