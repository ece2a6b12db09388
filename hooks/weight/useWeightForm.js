import { useState } from "react";
import { saveWeightEntry } from "../../actions/weightEntries";
import { useServices } from "../../context/services";
import { getYear, MIN_DATE } from "../../utils/localDates";
import { parseWeightInput } from "../../utils/weightInput";
import { formatWeightNumber } from "../../utils/weightUnits";
import { useSaveAction } from "../useAction";
import { useSetting, useToday } from "../useAppStore";
import { useFormExit } from "../useFormExit";
import { useDeleteWeightEntry } from "./useDeleteWeightEntry";

/** Edits the entry with entryId, or adds one when there is none. */
export function useWeightForm(entryId) {
  const services = useServices();
  const today = useToday();
  const unit = useSetting("weightUnit");
  const runSaveEntry = useSaveAction(saveWeightEntry);
  const deleteEntry = useDeleteWeightEntry();
  const [entry] = useState(() => findOrCreateEntry(services, entryId));
  const isNew = entry.valueKg === null;
  const initialText = isNew ? "" : formatWeightNumber(entry.valueKg, unit);
  const [text, setText] = useState(initialText);
  const [date, setDate] = useState(entry.date);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const formExit = useFormExit(text !== initialText || date !== entry.date);

  // Unchanged text keeps the stored value, which has more precision than is displayed.
  const { errorMessage, valueKg } =
    !isNew && text === initialText ? entry : parseWeightInput(text, unit);
  const errors = {
    date: date === entry.date ? undefined : getDateError(date, today),
    value: errorMessage,
  };

  async function submitForm() {
    setWasSubmitted(true);

    if (errors.date || errors.value) {
      return;
    }

    const { isSuccess } = await runSaveEntry({ ...entry, date, valueKg });

    if (isSuccess) {
      formExit.exitAfterSave();
    }
  }

  async function removeEntry() {
    if (await deleteEntry(entry)) {
      formExit.exitAfterSave();
    }
  }

  return {
    date,
    errors: wasSubmitted ? errors : {},
    formExit,
    isNew,
    removeEntry,
    setDate,
    setText,
    submitForm,
    text,
    today,
    unit,
  };
}

function getDateError(date, today) {
  if (date < MIN_DATE) {
    return `Choose a date in ${getYear(MIN_DATE)} or later.`;
  }

  return date > today ? "Choose today or an earlier date." : undefined;
}

// A new entry gets its id when the form opens, so a double tap on Save writes one row.
function findOrCreateEntry({ createId, store }, entryId) {
  const { today, weightEntries } = store.getState();

  return (
    weightEntries.find(({ id }) => id === entryId) ?? { date: today, id: createId(), valueKg: null }
  );
}
