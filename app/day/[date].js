import { EditableDay, ReadOnlyDay } from "../../components/day";
import { RedirectToToday } from "../../components/navigation";
import { Sheet } from "../../components/ui";
import { useDayDetailViewModel } from "../../hooks/checkIn/useDayDetailViewModel";

export default function DayDetailRoute() {
  const { date, editor, isEditable, isViewable, tags } = useDayDetailViewModel();

  if (!isViewable) {
    return <RedirectToToday />;
  }

  return (
    <Sheet>
      {isEditable ? (
        <EditableDay date={date} editor={editor} />
      ) : (
        <ReadOnlyDay checkIn={editor.checkIn} date={date} tags={tags} />
      )}
    </Sheet>
  );
}
