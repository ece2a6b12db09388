import { useState } from "react";
import { deleteAllData } from "../../actions/dataDeletion";
import { shareBackup } from "../../actions/exports";
import { useShowToast } from "../../context/toast";
import { useSaveAction } from "../useAction";
import { useAppStore } from "../useAppStore";
import { useSingleFlight } from "../useSingleFlight";
import { useShareAction } from "./useShareAction";

const CONFIRMATION_WORD = "DELETE";

export function useDeleteDataViewModel() {
  const showToast = useShowToast();
  const runDeleteAllData = useSaveAction(deleteAllData);
  const [confirmationText, setConfirmationText] = useState("");
  const typedWord = confirmationText.trim();
  const isConfirmed = typedWord === CONFIRMATION_WORD;

  async function deleteData() {
    // An Undo that is still on offer would write its record back.
    showToast(null);
    const { result } = await runDeleteAllData();

    if (result?.hasPendingFiles) {
      showToast({
        message:
          "Some backup or export files couldn’t be removed. Lovage will try again the next time it starts.",
      });
    }
  }

  return {
    checkInCount: useAppStore((state) => state.checkIns.length),
    confirmationText,
    deleteData: useSingleFlight(deleteData),
    exportBackup: useShareAction(shareBackup),
    isConfirmed,
    needsCapitals: !isConfirmed && typedWord.toUpperCase() === CONFIRMATION_WORD,
    setConfirmationText,
    weightEntryCount: useAppStore((state) => state.weightEntries.length),
  };
}
