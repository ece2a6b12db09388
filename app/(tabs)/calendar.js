import { MonthView, NoteListItem, NotesHeader, YearView } from "../../components/calendar";
import { ListScreen, SegmentedControl, TitleBar } from "../../components/ui";
import { useCalendarViewModel } from "../../hooks/calendar/useCalendarViewModel";
import { useNotesViewModel } from "../../hooks/calendar/useNotesViewModel";
import { openDay, openToday } from "../../hooks/navigation";

const VIEW_OPTIONS = [
  { label: "Month", value: "month" },
  { label: "Year", value: "year" },
  { label: "Notes", value: "notes" },
];

export default function CalendarRoute() {
  const { monthView, setViewName, viewName, yearView } = useCalendarViewModel();
  const notes = useNotesViewModel(viewName === "notes");

  return (
    <ListScreen
      data={notes.results}
      isTab
      keyExtractor={({ date }) => date}
      renderItem={({ index, item }) => (
        <NoteListItem
          checkIn={item}
          onOpenDay={openDay}
          previousDate={notes.results[index - 1]?.date}
          tags={notes.tags}
        />
      )}
    >
      <TitleBar subtitle="Every day you noticed counts" title="Calendar" />
      <SegmentedControl
        label="View"
        onChange={setViewName}
        options={VIEW_OPTIONS}
        value={viewName}
      />
      {monthView ? <MonthView {...monthView} onOpenDay={openDay} /> : null}
      {yearView ? <YearView {...yearView} /> : null}
      {viewName === "notes" ? <NotesHeader notes={notes} onOpenToday={openToday} /> : null}
    </ListScreen>
  );
}
