import { deleteWeightEntry, saveWeightEntry } from "../../actions/weightEntries";
import { useShowToast } from "../../context/toast";
import { useSaveAction } from "../useSaveAction";

/** Returns a function that deletes an entry, offers Undo, and resolves to whether it was deleted. */
export function useDeleteWeightEntry() {
  const showToast = useShowToast();
  const runDeleteEntry = useSaveAction(deleteWeightEntry);
  const runSaveEntry = useSaveAction(saveWeightEntry);

  return async function deleteEntry(entry) {
    const { isSaved } = await runDeleteEntry(entry);

    if (isSaved) {
      showToast({
        action: { label: "Undo", onPress: () => runSaveEntry(entry) },
        message: "Entry deleted",
      });
    }

    return isSaved;
  };
}
