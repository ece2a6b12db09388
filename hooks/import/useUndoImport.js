import { useState } from "react";
import { undoLastImport } from "../../actions/imports";
import { useShowToast } from "../../context/toast";
import { useSaveAction } from "../useAction";
import { useAppStore } from "../useAppStore";

/** lastImport keeps its value from mount, so that it outlasts the undo while the sheet closes. */
export function useUndoImport() {
  const [lastImport] = useState(useAppStore((state) => state.lastImport));
  const showToast = useShowToast();
  const runUndoLastImport = useSaveAction(undoLastImport);

  async function undoImport() {
    const { isSuccess } = await runUndoLastImport();

    if (isSuccess) {
      showToast({ message: "Import undone" });
    }
  }

  return { lastImport, undoImport };
}
