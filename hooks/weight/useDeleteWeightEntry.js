import { deleteWeightEntry, saveWeightEntry } from "../../actions/weightEntries";
import { useShowToast } from "../../context/toast";
import { useSaveAction } from "../useAction";

/** Returns a function that deletes an entry, offers Undo, and resolves to whether it was deleted. */
export function useDeleteWeightEntry() {
  const showToast = useShowToast();
  const runDeleteEntry = useSaveAction(deleteWeightEntry);
  const runSaveEntry = useSaveAction(saveWeightEntry);

  return async function deleteEntry(entry) {
    const { isSuccess } = await runDeleteEntry(entry);

    if (isSuccess) {
      showToast({
        action: { label: "Undo", onPress: () => runSaveEntry(entry) },
        message: "Entry deleted",
      });
    }

    return isSuccess;
  };
}
