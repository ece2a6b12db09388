import { useMemo, useState } from "react";
import { sliceUntil } from "../../utils/datedRecords";
import { buildNoteIndex, searchNotes } from "../../utils/noteSearch";
import { listTopTags } from "../../utils/tags";
import { useCheckIns, useTags, useToday } from "../useAppStore";

const EMPTY_FILTER = { outcome: null, query: "", tagIds: [] };

/** Returns the notes that match the filter. While isActive is false, it indexes nothing. */
export function useNotesViewModel(isActive) {
  const checkIns = useCheckIns();
  const tags = useTags();
  const today = useToday();
  const [chosenFilter, setChosenFilter] = useState(EMPTY_FILTER);
  // React Compiler would group this with the search, and rebuild the index on every keystroke.
  const { noteIndex, usedTags } = useMemo(() => {
    const history = isActive ? sliceUntil(checkIns, today) : [];

    return {
      noteIndex: buildNoteIndex(history, tags),
      usedTags: listTopTags(history, tags, tags.length),
    };
  }, [checkIns, isActive, tags, today]);
  // A tag that is no longer used has no chip to turn it off.
  const filter = {
    ...chosenFilter,
    tagIds: chosenFilter.tagIds.filter((tagId) => usedTags.some(({ id }) => id === tagId)),
  };

  return {
    clearFilter: () => setChosenFilter(EMPTY_FILTER),
    filter,
    hasNotes: noteIndex.length > 0,
    results: searchNotes(noteIndex, filter),
    tags,
    updateFilter: (changes) =>
      setChosenFilter((currentFilter) => ({ ...currentFilter, ...changes })),
    usedTags,
  };
}
