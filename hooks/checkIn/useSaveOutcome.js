import { AccessibilityInfo } from "react-native";
import { saveCheckIn } from "../../actions/checkIns";
import { playHaptic } from "../../actions/haptics";
import { useServices } from "../../context/services";
import { describeOutcome } from "../../utils/textFormats";
import { celebrateBadges } from "../navigation";
import { useSaveAction } from "../useSaveAction";

/** Returns a function that saves an outcome and gives the feedback for it. */
export function useSaveOutcome() {
  const services = useServices();
  const runSaveCheckIn = useSaveAction(saveCheckIn);

  return async function saveOutcome(date, outcome) {
    playHaptic(services, "confirmation");
    const { isSaved, result } = await runSaveCheckIn({ date, outcome });

    if (isSaved) {
      AccessibilityInfo.announceForAccessibility(`Saved as a ${describeOutcome(outcome)}`);
      celebrateBadges(result.newBadgeIds);
    }
  };
}
