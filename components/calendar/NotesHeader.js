import { EmptyStateCard } from "../illustrations";
import { Button } from "../ui";
import NoteFilters from "./NoteFilters";

/** What stands above the list of notes: the filters and, without results, an empty state. */
export default function NotesHeader({ notes, onOpenToday }) {
  if (!notes.hasNotes) {
    return (
      <EmptyStateCard
        message="Add a note or a tag to a check-in, and you’ll find it here."
        title="No notes yet"
      >
        <Button label="Go to Today" onPress={onOpenToday} />
      </EmptyStateCard>
    );
  }

  return (
    <>
      <NoteFilters notes={notes} />
      {notes.results.length === 0 ? (
        <EmptyStateCard message="Try another word, or fewer filters." title="Nothing matches">
          <Button label="Show all notes" onPress={notes.clearFilter} variant="secondary" />
        </EmptyStateCard>
      ) : null}
    </>
  );
}
