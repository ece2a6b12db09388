import { router } from "expo-router";
import { moveCheckInToPreviousDate } from "../../actions/checkIns";
import { shareBackup } from "../../actions/exports";
import { updateSettings } from "../../actions/settings";
import { useServices } from "../../context/services";
import { useShowToast } from "../../context/toast";
import { addDays } from "../../utils/localDates";
import { selectTodayPrompt } from "../../utils/todayPrompts";
import { useCheckInAction } from "../checkIn/useCheckInAction";
import { useSaveOutcome } from "../checkIn/useSaveOutcome";
import { useShareAction } from "../settings/useShareAction";
import { useSaveAction } from "../useAction";
import { useAppStore, useToday } from "../useAppStore";

/** Returns { accept, dismiss, name } for the prompt that is due, or null. */
export function useTodayPrompt({ checkIn, noteDraft }) {
  const { clock } = useServices();
  const today = useToday();
  const checkInTime = checkIn ? clock.getLocalTime(new Date(checkIn.createdAt)).time : null;
  const name = useAppStore((state) => selectTodayPrompt({ ...state, checkInTime }));
  const showToast = useShowToast();
  const saveOutcome = useSaveOutcome();
  const runMoveCheckIn = useCheckInAction(moveCheckInToPreviousDate);
  const exportBackup = useShareAction(shareBackup);
  const runUpdateSettings = useSaveAction(updateSettings);

  async function moveToYesterday() {
    noteDraft.flush();
    const { isSuccess } = await runMoveCheckIn({ date: today });

    if (isSuccess) {
      showToast({ message: "Moved to yesterday" });
    }
  }

  function dismissYesterdayPrompts() {
    runUpdateSettings({ yesterdayPromptDismissedOn: today });
  }

  function dismissWeekPrompt() {
    runUpdateSettings({ weekPromptDismissedOn: today });
  }

  function openWeek() {
    router.navigate("/week");
    dismissWeekPrompt();
  }

  const handlersByName = {
    export: {
      accept: exportBackup,
      dismiss: () => runUpdateSettings({ exportPromptDismissedOn: today }),
    },
    moveToYesterday: { accept: moveToYesterday, dismiss: dismissYesterdayPrompts },
    week: { accept: openWeek, dismiss: dismissWeekPrompt },
    yesterday: {
      accept: (outcome) => saveOutcome(addDays(today, -1), outcome),
      dismiss: dismissYesterdayPrompts,
    },
  };

  return name ? { name, ...handlersByName[name] } : null;
}
