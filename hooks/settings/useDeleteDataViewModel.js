import { useState } from "react";
import { deleteAllData } from "../../actions/dataDeletion";
import { shareBackup } from "../../actions/exports";
import { useShowToast } from "../../context/toast";
import { useSaveAction } from "../useAction";
import { useAppStore } from "../useAppStore";
import { useSingleFlight } from "../useSingleFlight";
import { useShareAction } from "./useShareAction";

export function useDeleteDataViewModel() {
  const showToast = useShowToast();
  const runDeleteAllData = useSaveAction(deleteAllData);
  const [confirmationText, setConfirmationText] = useState("");

  async function deleteData() {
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
    isConfirmed: confirmationText.trim() === "DELETE",
    setConfirmationText,
    weightEntryCount: useAppStore((state) => state.weightEntries.length),
  };
}
