import { useState } from "react";
import { CHALLENGING } from "../../constants/outcomes";
import { NoteField } from "../checkIn";
import { TagPicker } from "../tags";
import { Card, FadeIn, ListGroup, ListRow } from "../ui";

/** Today's note and tags. On a good day without either, they wait behind one row. */
export default function ReflectionCard({ editor: { checkIn, noteDraft, tagPicker } }) {
  const isChallenging = checkIn.outcome === CHALLENGING;
  const hasContent = noteDraft.text !== "" || checkIn.tagIds.length > 0;
  const [isExpanded, setIsExpanded] = useState(hasContent);

  // Stays expanded afterwards, so that erasing the note does not remove the field.
  if (hasContent && !isExpanded) {
    setIsExpanded(true);
  }

  if (!isExpanded && !isChallenging) {
    return (
      <ListGroup>
        <ListRow icon="note" onPress={() => setIsExpanded(true)} title="Add a note or tags" />
      </ListGroup>
    );
  }

  return (
    <FadeIn>
      <Card>
        <NoteField
          draft={noteDraft}
          label={isChallenging ? "What made today hard?" : "What helped today?"}
        />
        <TagPicker {...tagPicker} />
      </Card>
    </FadeIn>
  );
}
