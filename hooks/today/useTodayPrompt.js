import { router } from "expo-router";
import { moveCheckInToPreviousDate } from "../../actions/checkIns";
import { shareBackup } from "../../actions/exports";
import { updateSettings } from "../../actions/settings";
import { useShowToast } from "../../context/toast";
import { addDays } from "../../utils/localDates";
import { useCheckInAction } from "../checkIn/useCheckInAction";
import { useSaveOutcome } from "../checkIn/useSaveOutcome";
import { useShareAction } from "../settings/useShareAction";
import { useSaveAction } from "../useAction";
import { useToday } from "../useAppStore";
import { useDuePrompt } from "./useDuePrompt";

/** Returns { accept, dismiss, name } for the prompt that is due, or null. */
export function useTodayPrompt({ checkIn, noteDraft }) {
  const today = useToday();
  const name = useDuePrompt(checkIn?.createdAt);
  const showToast = useShowToast();
  const saveOutcome = useSaveOutcome();
  const exportBackup = useShareAction(shareBackup);
  const runMoveCheckIn = useCheckInAction(moveCheckInToPreviousDate);
  const runUpdateSettings = useSaveAction(updateSettings);

  async function moveToYesterday() {
    noteDraft.flush();
    const { isSuccess } = await runMoveCheckIn({ date: today });

    if (isSuccess) {
      showToast({ message: "Moved to yesterday" });
    }
  }

  function saveDismissal(settingName) {
    runUpdateSettings({ [settingName]: today });
  }

  function openWeek() {
    router.navigate("/week");
    saveDismissal("weekPromptDismissedOn");
  }

  const handlersByName = {
    export: { accept: exportBackup, dismiss: () => saveDismissal("exportPromptDismissedOn") },
    moveToYesterday: {
      accept: moveToYesterday,
      dismiss: () => saveDismissal("movePromptDismissedOn"),
    },
    week: { accept: openWeek, dismiss: () => saveDismissal("weekPromptDismissedOn") },
    yesterday: {
      accept: (outcome) => saveOutcome(addDays(today, -1), outcome),
      dismiss: () => saveDismissal("yesterdayPromptDismissedOn"),
    },
  };

  return name ? { name, ...handlersByName[name] } : null;
}
