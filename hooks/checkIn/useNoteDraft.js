import { useEffect, useEffectEvent, useRef, useState } from "react";
import { saveNote } from "../../actions/checkIns";
import { useServices } from "../../context/services";
import { useSaveAction } from "../useAction";

const DEBOUNCE_MS = 500;

/**
 * Holds the text being typed for date until it is stored. It is saved after a pause, on flush, on
 * leaving the foreground, on a change of date and on unmount. After a failed save the draft
 * stays, and the next of those events retries.
 */
export function useNoteDraft(date, storedNote) {
  const { appLifecycle } = useServices();
  const runSaveNote = useSaveAction(saveNote);
  const [draft, setDraft] = useState(null);
  const unsavedDraftRef = useRef(null);
  const timeoutIdRef = useRef(null);

  async function flush() {
    const unsavedDraft = unsavedDraftRef.current;
    clearTimeout(timeoutIdRef.current);
    unsavedDraftRef.current = null;

    if (!unsavedDraft) {
      return;
    }

    const { isSuccess } = await runSaveNote(unsavedDraft);

    if (isSuccess) {
      setDraft((currentDraft) => (currentDraft === unsavedDraft ? null : currentDraft));
    } else if (!unsavedDraftRef.current) {
      unsavedDraftRef.current = unsavedDraft;
    }
  }

  function setText(note) {
    unsavedDraftRef.current = { date, note };
    setDraft(unsavedDraftRef.current);
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(flush, DEBOUNCE_MS);
  }

  const flushFromEffect = useEffectEvent(flush);

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(() => flushFromEffect());

    return () => {
      unsubscribe();
      flushFromEffect();
    };
  }, [appLifecycle, date]);

  return { flush, setText, text: draft?.date === date ? draft.note : (storedNote ?? "") };
}
