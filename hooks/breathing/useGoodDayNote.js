import { GOOD } from "../../constants/outcomes";
import { sliceUntil } from "../../utils/datedRecords";
import { toEpochDay } from "../../utils/localDates";
import { useCheckIns, useToday } from "../useAppStore";

const MAX_CANDIDATE_COUNT = 20;

/** Returns one of the latest good check-ins that have a note, a different one each day, or null. */
export function useGoodDayNote() {
  const today = useToday();
  const candidates = sliceUntil(useCheckIns(), today)
    .filter(({ note, outcome }) => outcome === GOOD && note !== null)
    .slice(-MAX_CANDIDATE_COUNT);

  return candidates.length === 0 ? null : candidates[toEpochDay(today) % candidates.length];
}
