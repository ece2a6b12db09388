import { router } from "expo-router";
import { useEffect, useState } from "react";
import {
  chooseBackupDirectory,
  listInternalBackups,
  removeBackupDirectory,
} from "../../actions/backups";
import { runBestEffort } from "../../actions/failures";
import { setImportFile } from "../../actions/importFiles";
import { useServices } from "../../context/services";
import { useSaveAction } from "../useAction";
import { useSetting } from "../useAppStore";
import { useSingleFlight } from "../useSingleFlight";

export function useBackupsViewModel() {
  const services = useServices();
  const directoryUri = useSetting("backupDirectoryUri");
  const lastBackupOn = useSetting("lastBackupOn");
  const [backups, setBackups] = useState([]);

  useEffect(() => {
    runBestEffort(services, "backup-failed", () => listInternalBackups(services).then(setBackups));
  }, [lastBackupOn, services]);

  function openBackup(file) {
    setImportFile(services, file);
    router.navigate("/import");
  }

  return {
    backups,
    directory: {
      choose: useSingleFlight(useSaveAction(chooseBackupDirectory)),
      isSupported: services.backupStorage.canPickDirectory,
      name: directoryUri && services.backupStorage.getDirectoryName(directoryUri),
      remove: useSaveAction(removeBackupDirectory),
      uri: directoryUri,
    },
    failure: useSetting("backupFailure"),
    openBackup,
  };
}
