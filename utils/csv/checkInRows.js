import { MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH } from "../../constants/limits";
import { groupItems } from "../collections";
import { ImportError } from "../import/ImportError";
import { foldText } from "../textFolding";
import { quoteValue } from "../textFormats";
import { getCell, getUntrimmedCell } from "./csvTable";
import { getValueKey } from "./outcomeValues";
import { isEmptyCell, parseNoteCell, parseTagsCell, truncateText } from "./textCells";

const MAX_NEW_TAGS = 300;

export const MISSING_OUTCOME_REASON = "Its note or tags have no outcome to go with";

/** Converts datedRows, which are in chronological order. Of one date's rows, the last is used. */
export function convertCheckInRows(datedRows, table, { columns, outcomesByKey }, context) {
  const titleColumn = findDaylioTitleColumn(table, columns.note);
  const rows = (columns.outcome === null ? [] : datedRows).map((row) => ({
    ...row,
    note: readNote(row, columns.note, titleColumn),
    outcome: outcomesByKey.get(getValueKey(getCell(row, columns.outcome))),
    outcomeText: getCell(row, columns.outcome),
    tagNames: parseTagsCell(getCell(row, columns.tags)),
  }));
  const rowGroups = [
    ...groupItems(
      rows.filter(({ outcome }) => outcome),
      ({ date }) => date
    ).values(),
  ];
  const usedRows = rowGroups.map((group) => group.at(-1));
  const tagNames = [...new Set(usedRows.flatMap((row) => row.tagNames))];
  const { newTags, tagIdsByName } = resolveTagNames(tagNames, context);

  return {
    newTags,
    records: usedRows.map((row) => ({
      createdAt: context.timestamp,
      date: row.date,
      note: row.note && truncateText(row.note, MAX_NOTE_LENGTH),
      outcome: row.outcome,
      tagIds: [...new Set(row.tagNames.map((name) => tagIdsByName.get(name)))],
      updatedAt: context.timestamp,
    })),
    repeatedDates: rowGroups
      .filter((group) => group.length > 1)
      .map((group) => {
        const { date, outcomeText, rowNumber } = group.at(-1);

        return { date, outcomeText, rowCount: group.length, rowNumber };
      }),
    shortenedNotes: usedRows
      .filter(({ note }) => note?.length > MAX_NOTE_LENGTH)
      .map(({ date, note }) => ({ date, length: note.length })),
    shortenedTagNames: tagNames.filter((name) => name.length > MAX_TAG_NAME_LENGTH),
    skippedRows: [
      ...rows
        .filter(({ outcome }) => !outcome)
        .map((row) => ({ ...row, skipReason: describeUnmappedRow(row) }))
        .filter(({ skipReason }) => skipReason),
      ...rowGroups.flatMap(listSupersededDetails),
    ],
    usedColumns:
      columns.outcome === null ? [] : [columns.outcome, columns.note, columns.tags, titleColumn],
  };
}

/** Returns a skipped row for each note and tag that is lost to a later row with the same date. */
function listSupersededDetails(rowGroup) {
  if (rowGroup.length === 1) {
    return [];
  }

  const usedRow = rowGroup.at(-1);
  const usedTagNames = new Set(usedRow.tagNames.map(foldText));

  return rowGroup.slice(0, -1).flatMap(({ note, rowNumber, tagNames }) => {
    const lostNotes = note && note !== usedRow.note ? [`the note ${quoteValue(note)}`] : [];
    const lostTags = tagNames
      .filter((name) => !usedTagNames.has(foldText(name)))
      .map((name) => `the tag ${quoteValue(name)}`);

    return [...lostNotes, ...lostTags].map((detail) => ({
      rowNumber,
      skipReason: `Row ${usedRow.rowNumber} is used for its date, so ${detail} is left out`,
    }));
  });
}

/** Returns null for a row that holds only a weight. */
function describeUnmappedRow({ note, outcomeText, tagNames }) {
  if (!isEmptyCell(outcomeText)) {
    return `${quoteValue(outcomeText)} is set to Ignore`;
  }

  return note || tagNames.length > 0 ? MISSING_OUTCOME_REASON : null;
}

function findDaylioTitleColumn({ columnNames }, noteColumn) {
  const index = columnNames.findIndex((name) => /^note[_ ]title$/i.test(name));

  return noteColumn === null || index === -1 || index === noteColumn ? null : index;
}

// Daylio splits a note into a title and a body, and writes line breaks as <br>.
function readNote(row, noteColumn, titleColumn) {
  const body = parseNoteCell(getUntrimmedCell(row, noteColumn));

  if (titleColumn === null) {
    return body;
  }

  const text = [parseNoteCell(getCell(row, titleColumn)), body].filter(Boolean).join("\n");

  return text.replace(/<br ?\/?>/gi, "\n").trim() || null;
}

/** Matches names to the existing tags, ignoring case and accents, and creates the missing ones. */
function resolveTagNames(names, { createId, tags }) {
  const tagsByFoldedName = new Map(tags.map((tag) => [foldText(tag.name), tag]));
  const tagIdsByName = new Map();
  const newTags = [];

  for (const fullName of names) {
    const name = truncateText(fullName, MAX_TAG_NAME_LENGTH).trim();

    if (!tagsByFoldedName.has(foldText(name))) {
      newTags.push({ id: createId(), isHidden: false, name });
      tagsByFoldedName.set(foldText(name), newTags.at(-1));
    }

    tagIdsByName.set(fullName, tagsByFoldedName.get(foldText(name)).id);

    if (newTags.length > MAX_NEW_TAGS) {
      throw new ImportError(
        `That tags column has more than ${MAX_NEW_TAGS} different tags. Choose another one, or none.`
      );
    }
  }

  return { newTags, tagIdsByName };
}
