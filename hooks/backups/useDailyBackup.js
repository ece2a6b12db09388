import { useEffect } from "react";
import { tryWriteDailyBackup } from "../../actions/backups";
import { useServices } from "../../context/services";
import { useAppStore, useToday } from "../useAppStore";

// After the first screen has rendered, and before a person is likely to tap it.
const BACKUP_DELAY_MS = 500;

/** Requests the daily backup after launch, on each new date, and when the first data is saved. */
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
}
