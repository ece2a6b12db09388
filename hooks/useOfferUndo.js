import { useShowToast } from "../context/toast";
import { SAVE_FAILURE_MESSAGE } from "./useAction";

/**
 * Returns offerUndo(message, undo), which shows a toast with an Undo button. undo resolves to
 * { isSuccess }. After a failure the button is offered again, because nothing else can retry it.
 */
export function useOfferUndo() {
  const showToast = useShowToast();

  return (message, undo) => showUndoToast(showToast, message, undo);
}

function showUndoToast(showToast, message, undo) {
  async function handlePress() {
    const { isSuccess } = await undo();

    if (!isSuccess) {
      showUndoToast(showToast, SAVE_FAILURE_MESSAGE, undo);
    }
  }

  showToast({ action: { label: "Undo", onPress: handlePress }, message });
}
