import { useEffect } from "react";
import { tryWriteDailyBackup, watchBackupRecords } from "../../actions/backups";
import { useServices } from "../../context/services";
import { useAppStore, useToday } from "../useAppStore";

// After the first screen has rendered, and before a person is likely to tap it.
const BACKUP_DELAY_MS = 500;

/**
 * Requests the daily backup after launch, on each new date, and when the first data is saved.
 * Later changes reach it when the app enters the background.
 */
export function useDailyBackup() {
  const services = useServices();
  const today = useToday();
  const hasData = useAppStore(
    ({ checkIns, weightEntries }) => checkIns.length + weightEntries.length > 0
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => tryWriteDailyBackup(services), BACKUP_DELAY_MS);

    return () => clearTimeout(timeoutId);
  }, [hasData, services, today]);

  useEffect(() => watchBackupRecords(services), [services]);
}
