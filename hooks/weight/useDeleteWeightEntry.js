import { deleteWeightEntry, saveWeightEntry } from "../../actions/weightEntries";
import { useSaveAction } from "../useAction";
import { useOfferUndo } from "../useOfferUndo";

/** Returns a function that deletes an entry, offers Undo, and resolves to whether it was deleted. */
export function useDeleteWeightEntry() {
  const offerUndo = useOfferUndo();
  const runDeleteEntry = useSaveAction(deleteWeightEntry);
  const runSaveEntry = useSaveAction(saveWeightEntry);

  return async function deleteEntry(entry) {
    const { isSuccess } = await runDeleteEntry(entry);

    if (isSuccess) {
      offerUndo("Entry deleted", () => runSaveEntry(entry));
    }

    return isSuccess;
  };
}
