import { AccessibilityInfo } from "react-native";
import { saveCheckIn } from "../../actions/checkIns";
import { playHaptic } from "../../actions/haptics";
import { useServices } from "../../context/services";
import { describeOutcome } from "../../utils/textFormats";
import { useCheckInAction } from "./useCheckInAction";

/** Returns a function that saves an outcome, gives the feedback and resolves to isSuccess. */
export function useSaveOutcome() {
  const services = useServices();
  const runSaveCheckIn = useCheckInAction(saveCheckIn);

  return async function saveOutcome(date, outcome) {
    playHaptic(services, "confirmation");
    const { isSuccess } = await runSaveCheckIn({ date, outcome });

    if (isSuccess) {
      AccessibilityInfo.announceForAccessibility(`Saved as a ${describeOutcome(outcome)}`);
    }

    return isSuccess;
  };
}
