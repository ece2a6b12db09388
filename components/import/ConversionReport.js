import { MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH } from "../../constants/limits";
import { useDateFormatter } from "../../context/locale";
import { formatCount, quoteValue } from "../../utils/textFormats";
import { ListGroup, ListRow } from "../ui";
import DetailListRow from "./DetailListRow";

/** Everything in a spreadsheet that is left out or changed. report is from convertTable. */
export default function ConversionReport({ report }) {
  const { formatDate } = useDateFormatter();
  const { repeatedDates, shortenedNotes, shortenedTagNames, skippedRows, unusedColumnNames } =
    report;
  const skippedRowCount = new Set(skippedRows.map(({ rowNumber }) => rowNumber)).size;
  const lists = [
    {
      describeItem: ({ rowNumber, skipReason }) => ({
        heading: `Row ${rowNumber}`,
        lines: [skipReason],
      }),
      icon: "skip",
      items: skippedRows,
      title: `${formatCount(skippedRowCount, "row is", "rows are")} left out, in whole or in part`,
    },
    {
      describeItem: ({ date, outcomeText, rowCount, rowNumber }) => ({
        heading: formatDate(date, "date"),
        lines: [`The latest of ${rowCount} is used: row ${rowNumber}, ${quoteValue(outcomeText)}`],
      }),
      icon: "copy",
      items: repeatedDates,
      title: `${formatCount(repeatedDates.length, "date has", "dates have")} several rows`,
    },
    {
      describeItem: ({ date, length }) => ({
        heading: formatDate(date, "date"),
        lines: [`${length} characters`],
      }),
      icon: "scissors",
      items: shortenedNotes,
      title: `${formatCount(shortenedNotes.length, "note")} will be shortened to ${MAX_NOTE_LENGTH} characters`,
    },
    {
      describeItem: (name) => ({ heading: quoteValue(name), lines: [] }),
      icon: "scissors",
      items: shortenedTagNames,
      title: `${formatCount(shortenedTagNames.length, "tag")} will be shortened to ${MAX_TAG_NAME_LENGTH} characters`,
    },
  ];

  return (
    <ListGroup title="Left out or changed">
      {lists
        .filter(({ items }) => items.length > 0)
        .map((list) => (
          <DetailListRow key={list.title} {...list} />
        ))}
      {unusedColumnNames.length > 0 ? (
        <ListRow
          icon="table"
          subtitle={unusedColumnNames.join(", ")}
          title={`${formatCount(unusedColumnNames.length, "column isn’t", "columns aren’t")} used`}
        />
      ) : null}
    </ListGroup>
  );
}
