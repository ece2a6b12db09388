import Papa from "papaparse";
import { SHORT_OUTCOME_LABELS } from "../../constants/outcomes";
import { listTagNames } from "../tags";
import { convertFromKg, convertToKg, formatWeightNumber } from "../weightUnits";
import { formatTagsCell, FORMULA_PATTERN } from "./textCells";

export function serializeCheckInsCsv({ checkIns, tags }) {
  return serializeRows([
    ["Date", "Outcome", "Note", "Tags"],
    ...checkIns.map((checkIn) => [
      checkIn.date,
      SHORT_OUTCOME_LABELS[checkIn.outcome],
      checkIn.note,
      formatTagsCell(listTagNames(checkIn, tags)),
    ]),
  ]);
}

export function serializeWeightsCsv({ settings: { weightUnit }, weightEntries }) {
  return serializeRows([
    ["Date", `Weight (${weightUnit})`],
    ...weightEntries.map(({ date, valueKg }) => [date, formatExactWeight(valueKg, weightUnit)]),
  ]);
}

/** Uses a second decimal only where one would not import as the same valueKg. */
function formatExactWeight(valueKg, unit) {
  const displayedText = formatWeightNumber(valueKg, unit);

  return convertToKg(Number(displayedText), unit) === valueKg
    ? displayedText
    : convertFromKg(valueKg, unit).toFixed(2);
}

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
function serializeRows(rows) {
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes: hasOuterWhitespace })
  );
}

function hasOuterWhitespace(text) {
  return text !== text.trim();
}
