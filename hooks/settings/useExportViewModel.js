import { shareBackup, shareCheckInsCsv, shareWeightsCsv } from "../../actions/exports";
import { useAppStore } from "../useAppStore";
import { useShareAction } from "./useShareAction";

export function useExportViewModel() {
  return {
    exportBackup: useShareAction(shareBackup),
    exportCheckIns: useShareAction(shareCheckInsCsv),
    exportWeights: useShareAction(shareWeightsCsv),
    showsWeights: useAppStore(
      ({ settings, weightEntries }) => settings.weightEnabled && weightEntries.length > 0
    ),
  };
}
