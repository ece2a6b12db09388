import { SHORT_OUTCOME_LABELS } from "../../constants/outcomes";
import { useDateFormatter } from "../../context/locale";
import { listTagNames } from "../../utils/tags";
import { formatCount } from "../../utils/textFormats";
import { formatWeight } from "../../utils/weightUnits";
import { ListGroup, ListRow, SectionLabel, SegmentedControl } from "../ui";
import DetailListRow from "./DetailListRow";

const CONFLICT_LABEL = "Where they differ, keep";
const CONFLICT_OPTIONS = [
  { label: "This phone’s", value: "local" },
  { label: "The file’s", value: "imported" },
];

/** What an import adds, and where it differs. preview is the result of useImportPreview. */
export default function ImportChanges({
  preview: { conflictChoice, plan, setConflictChoice, settings, tags },
}) {
  const { formatDate } = useDateFormatter();
  const { checkIns, weightEntries } = plan;

  function describeCheckIn(checkIn) {
    return [SHORT_OUTCOME_LABELS[checkIn.outcome], checkIn.note, ...listTagNames(checkIn, tags)]
      .filter(Boolean)
      .join(" · ");
  }

  function describeWeight({ date, valueKg }) {
    return `${formatWeight(valueKg, settings.weightUnit)} on ${formatDate(date, "shortDate")}`;
  }

  function renderConflicts(conflicts, noun, describeRecord) {
    return conflicts.length === 0 ? null : (
      <DetailListRow
        describeItem={({ imported, local }) => ({
          heading: formatDate(local.date, "date"),
          lines: [`This phone: ${describeRecord(local)}`, `The file: ${describeRecord(imported)}`],
        })}
        icon="compare"
        items={conflicts}
        title={`${formatCount(conflicts.length, `${noun} differs`, `${noun}s differ`)} from this phone`}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {checkIns.added.length + weightEntries.added.length === 0 ? (
          <ListRow icon="check" title="No new days to add" />
        ) : null}
        {checkIns.added.length > 0 ? (
          <ListRow
            icon="plus"
            title={`${formatCount(checkIns.added.length, "day")} will be added`}
          />
        ) : null}
        {weightEntries.added.length > 0 ? (
          <ListRow
            icon="plus"
            subtitle={
              settings.weightEnabled ? null : "Turn on weight tracking in Settings to see them"
            }
            title={`${formatCount(weightEntries.added.length, "weight")} will be added`}
          />
        ) : null}
        {renderConflicts(checkIns.conflicts, "day", describeCheckIn)}
        {renderConflicts(weightEntries.conflicts, "weight", describeWeight)}
      </ListGroup>
      {checkIns.conflicts.length + weightEntries.conflicts.length > 0 ? (
        <>
          <SectionLabel>{CONFLICT_LABEL}</SectionLabel>
          <SegmentedControl
            label={CONFLICT_LABEL}
            onChange={setConflictChoice}
            options={CONFLICT_OPTIONS}
            value={conflictChoice}
          />
        </>
      ) : null}
    </>
  );
}
