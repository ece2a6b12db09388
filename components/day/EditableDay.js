import { useKeyboardState } from "react-native-keyboard-controller";
import { CHALLENGING } from "../../constants/outcomes";
import { useDateFormatter } from "../../context/locale";
import { NoteField, OutcomeButtons } from "../checkIn";
import { TagPicker } from "../tags";
import { Button, ModalHeader, useCloseSheet, useLayoutMode } from "../ui";

/** editor is the result of useDayEditor. */
export default function EditableDay({ date, editor }) {
  const closeSheet = useCloseSheet();
  const { formatDate } = useDateFormatter();
  const { isLargeText } = useLayoutMode();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { clearDay, noteDraft, outcome, selectOutcome, tagPicker } = editor;

  function handleClear() {
    clearDay();
    closeSheet();
  }

  return (
    <>
      {/* Hidden while typing, so that the note fits above the keyboard on a small screen. */}
      {isKeyboardVisible && isLargeText ? null : (
        <ModalHeader
          onClose={closeSheet}
          subtitle={outcome ? "Changes save as you go" : "How was this day?"}
          title={formatDate(date, "weekdayAndDate")}
        />
      )}
      {isKeyboardVisible ? null : (
        <OutcomeButtons onSelect={selectOutcome} selectedOutcome={outcome} />
      )}
      {outcome ? (
        <>
          <NoteField
            draft={noteDraft}
            label={outcome === CHALLENGING ? "What made this day hard?" : "What helped that day?"}
          />
          <TagPicker {...tagPicker} />
          <Button label="Clear" onPress={handleClear} variant="plain" />
        </>
      ) : null}
    </>
  );
}
