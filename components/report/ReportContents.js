import { useDateFormatter } from "../../context/locale";
import { describeOmittedNotes } from "../../utils/report/reportText";
import { formatCount } from "../../utils/textFormats";
import { ListGroup, ListRow, SwitchRow } from "../ui";

const EXCLUDED_LABEL = "Left out";
const EMPTY_LABEL = "None in this period";

/** Lists what report, a result of buildReport, holds, with switches for its optional parts. */
export default function ReportContents({ choice, report }) {
  const { includesNotes, includesWeight, isWeightEnabled, setIncludesNotes, setIncludesWeight } =
    choice;
  const { counts, notes, pageCount, paperSize, period, tags, weight } = report;
  const { formatDateRange } = useDateFormatter();

  return (
    <>
      <ListGroup title={`In the PDF · ${formatCount(pageCount, "page")}, ${paperSize.name}`}>
        <ListRow icon="calendar" subtitle={formatDateRange(period, "shortDate")} title="Calendar" />
        <ListRow
          icon="chart"
          subtitle={`${formatCount(counts.loggedCount, "day")}: ${counts.goodCount} good, ${counts.challengingCount} challenging`}
          title="Rates and patterns"
        />
        <ListRow
          icon="tags"
          subtitle={tags.length > 0 ? "The ones you used most, by name" : EMPTY_LABEL}
          title="Tags"
        />
      </ListGroup>
      <ListGroup title="Only if you choose">
        <SwitchRow
          icon="note"
          isOn={includesNotes}
          onChange={setIncludesNotes}
          subtitle={includesNotes ? describeNotes(notes) : EXCLUDED_LABEL}
          title="Notes"
        />
        {isWeightEnabled ? (
          <SwitchRow
            icon="weight"
            isOn={includesWeight}
            onChange={setIncludesWeight}
            subtitle={includesWeight ? describeWeight(weight) : EXCLUDED_LABEL}
            title="Weight"
          />
        ) : null}
      </ListGroup>
    </>
  );
}

function describeNotes(notes) {
  if (!notes) {
    return EMPTY_LABEL;
  }

  return describeOmittedNotes(notes) ?? `${formatCount(notes.totalCount, "note")}, in full`;
}

function describeWeight(weight) {
  return weight ? `From ${formatCount(weight.points.length, "day")}` : EMPTY_LABEL;
}
