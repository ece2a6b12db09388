import { useState } from "react";
import { applyImport } from "../../actions/imports";
import { useServices } from "../../context/services";
import { upsertItems } from "../../utils/collections";
import { hasImportChanges, planImport } from "../../utils/import/importPlan";
import { summarizeImportData } from "../../utils/import/importSummary";
import { useSaveAction } from "../useAction";
import { useSingleFlight } from "../useSingleFlight";

/** Compares importData with the stored data, and imports it on confirm. progress is null until then. */
export function useImportPreview({ fileName, importData, onImported }) {
  const { store } = useServices();
  const runApplyImport = useSaveAction(applyImport);
  const [comparison] = useState(() => compareWithState(store.getState(), importData));
  const [conflictChoice, setConflictChoice] = useState("local");
  const [progress, setProgress] = useState(null);

  const confirm = useSingleFlight(async () => {
    setProgress(0);
    const { isSuccess } = await runApplyImport({
      conflictChoice,
      fileName,
      importData,
      onProgress: setProgress,
    });

    if (isSuccess) {
      onImported();
    } else {
      setProgress(null);
    }
  });

  return {
    ...comparison,
    canConfirm: comparison.isFreshInstall || hasImportChanges(comparison.plan, conflictChoice),
    confirm,
    conflictChoice,
    progress,
    setConflictChoice,
  };
}

function compareWithState(state, importData) {
  const plan = planImport(state, importData);
  const isFreshInstall = !state.settings.onboardingDone;

  return {
    contents: summarizeImportData(importData),
    isFreshInstall,
    plan,
    settings: isFreshInstall ? { ...state.settings, ...importData.settings } : state.settings,
    tags: upsertItems(state.tags, plan.savedTags, "id"),
  };
}
