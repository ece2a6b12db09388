import { useState } from "react";
import { deleteAllData } from "../../actions/dataDeletion";
import { shareBackup } from "../../actions/exports";
import { useSaveAction } from "../useAction";
import { useAppStore } from "../useAppStore";
import { useSingleFlight } from "../useSingleFlight";
import { useShareAction } from "./useShareAction";

export function useDeleteDataViewModel() {
  const [confirmationText, setConfirmationText] = useState("");

  return {
    checkInCount: useAppStore((state) => state.checkIns.length),
    confirmationText,
    deleteData: useSingleFlight(useSaveAction(deleteAllData)),
    exportBackup: useShareAction(shareBackup),
    isConfirmed: confirmationText.trim() === "DELETE",
    setConfirmationText,
    weightEntryCount: useAppStore((state) => state.weightEntries.length),
  };
}
