import { useMemo, useState } from "react";
import {
  inspectColumns,
  resolveMapping,
  suggestColumns,
  suggestNoteColumn,
} from "../../utils/csv/columnMapping";

/** Holds the user's choices for table, and passes a complete mapping to onConfirm. */
export function useMappingForm(table, onConfirm) {
  const [columns, setColumns] = useState(() => suggestColumns(table));
  const [answers, setAnswers] = useState({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // This reads every row, so it must not run again for a change of answers.
  const inspection = useMemo(() => inspectColumns(table, columns), [columns, table]);
  const mapping = resolveMapping(columns, inspection, answers);

  function setColumn(role, column) {
    const hasSuggestedNote = columns.note === suggestNoteColumn(table, columns.outcome);
    const note =
      role === "outcome" && hasSuggestedNote ? suggestNoteColumn(table, column) : columns.note;
    setColumns({ ...columns, note, [role]: column });
  }

  function submitForm() {
    setWasSubmitted(true);

    if (!mapping.errorMessage) {
      onConfirm(mapping);
    }
  }

  return {
    errorMessage: wasSubmitted || mapping.hasTooManyValues ? mapping.errorMessage : null,
    inspection,
    mapping,
    setColumn,
    setDateOrder: (dateOrder) => setAnswers({ ...answers, dateOrder }),
    setOutcome: (key, outcome) =>
      setAnswers({ ...answers, outcomesByKey: new Map(answers.outcomesByKey).set(key, outcome) }),
    setWeightUnit: (weightUnit) => setAnswers({ ...answers, weightUnit }),
    submitForm,
  };
}
