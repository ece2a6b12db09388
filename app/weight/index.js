import { router } from "expo-router";
import {
  Button,
  ListScreen,
  SectionLabel,
  SegmentedControl,
  TitleBar,
  usePopRoute,
} from "../../components/ui";
import { WeightEmptyState, WeightEntryRow, WeightSummaryCard } from "../../components/weight";
import { useWeightViewModel } from "../../hooks/weight/useWeightViewModel";

const RANGE_OPTIONS = [
  { label: "30 days", value: 30 },
  { label: "90 days", value: 90 },
  { label: "All time", value: null },
];

export default function WeightRoute() {
  const {
    dayCount,
    deleteEntry,
    entries,
    entriesNewestFirst,
    hasEntries,
    points,
    setDayCount,
    today,
    unit,
  } = useWeightViewModel();
  const popRoute = usePopRoute();

  return (
    <ListScreen
      data={entriesNewestFirst}
      renderItem={({ index, item }) => (
        <WeightEntryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onDelete={deleteEntry}
          onEdit={openEditForm}
          today={today}
          unit={unit}
        />
      )}
    >
      <TitleBar
        action={<Button icon="plus" isPill label="Add" onPress={openAddForm} />}
        onBack={popRoute}
        title="Weight"
      />
      {hasEntries ? (
        <SegmentedControl
          label="Range"
          onChange={setDayCount}
          options={RANGE_OPTIONS}
          value={dayCount}
        />
      ) : null}
      {entries.length === 0 ? (
        <WeightEmptyState
          dayCount={hasEntries ? dayCount : null}
          onAdd={openAddForm}
          onShowAll={() => setDayCount(null)}
        />
      ) : (
        <>
          <WeightSummaryCard entries={entries} points={points} today={today} unit={unit} />
          <SectionLabel>Entries</SectionLabel>
        </>
      )}
    </ListScreen>
  );
}

function openAddForm() {
  router.navigate("/weight/entry");
}

function openEditForm({ id }) {
  router.navigate({ params: { entryId: id }, pathname: "/weight/entry" });
}
