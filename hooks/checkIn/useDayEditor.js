import { findByDate } from "../../utils/datedRecords";
import { useAppStore } from "../useAppStore";
import { useClearDay } from "./useClearDay";
import { useNoteDraft } from "./useNoteDraft";
import { useSaveOutcome } from "./useSaveOutcome";
import { useTagPicker } from "./useTagPicker";

/** The check-in of date and the operations on it, shared by Today and Day Detail. */
export function useDayEditor(date) {
  const checkIn = useAppStore((state) => findByDate(state.checkIns, date));
  const noteDraft = useNoteDraft(date, checkIn?.note);
  const tagPicker = useTagPicker(checkIn);
  const saveOutcome = useSaveOutcome();
  const clearStoredDay = useClearDay(date);

  function clearDay() {
    // Writes run in order, so the draft is part of the check-in that Undo brings back.
    noteDraft.flush();
    clearStoredDay();
  }

  return {
    checkIn,
    clearDay,
    noteDraft,
    outcome: checkIn?.outcome ?? null,
    selectOutcome: (outcome) => saveOutcome(date, outcome),
    tagPicker,
  };
}
