import { usePickImportFile } from "../import/usePickImportFile";
import { useAppStore, useSetting } from "../useAppStore";

export function useDataSettings() {
  return {
    backupFailure: useSetting("backupFailure"),
    lastExportStartedOn: useSetting("lastExportStartedOn"),
    lastImport: useAppStore((state) => state.lastImport),
    pickImportFile: usePickImportFile(),
  };
}
