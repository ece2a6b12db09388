import { useEffect, useState } from "react";
import { findRecoveryBackup, replaceCorruptDatabase } from "../../actions/recovery";
import { useServices } from "../../context/services";
import { useSaveAction } from "../useAction";
import { useSingleFlight } from "../useSingleFlight";

/** backup is undefined during the search for one, and null when there is none. */
export function useRecovery() {
  const services = useServices();
  const runReplaceDatabase = useSaveAction(replaceCorruptDatabase);
  const [backup, setBackup] = useState(undefined);

  useEffect(() => {
    findRecoveryBackup(services).then(setBackup);
  }, [services]);

  return {
    backup,
    canPickDirectory: services.backupStorage.canPickDirectory,
    recover: useSingleFlight(() => runReplaceDatabase(backup)),
  };
}
