import {
  array,
  assert,
  constantFrom,
  integer,
  nat,
  oneof,
  property,
  string,
  tuple,
  uint8Array,
  uniqueArray,
} from "fast-check";
import { strToU8 } from "fflate";
import Papa from "papaparse";
import { PROPERTY_OPTIONS } from "../../test/arbitraries";
import { createCheckIn, createTag, createWeightEntries } from "../../test/builders";
import { importCsv, importTable } from "../../test/csvImport";
import { CSV_SAMPLES, LOOP_ARCHIVE, OLD_LOOP_ARCHIVE } from "../../test/csvSamples";
import { serializeCheckInsCsv, serializeWeightsCsv } from "../../utils/csv/csvExport";
import { ImportError } from "../../utils/import/ImportError";
import { parseImportSource } from "../../utils/import/importSource";
import { parseLoopHabit } from "../../utils/import/loopArchive";
import { addDays } from "../../utils/localDates";
import { normalizeNote } from "../../utils/notes";
import { parseTagName } from "../../utils/tags";
import { foldText } from "../../utils/textFolding";

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 500 };

const syntaxArbitrary = constantFrom(..."=+-@'\",;| \t\n", "<br>", "2026-01-02", "Good");
const textArbitrary = string({
  maxLength: 8,
  unit: oneof(syntaxArbitrary, string({ maxLength: 2, unit: "grapheme" })),
});
const dateArbitrary = nat(3650).map((dayCount) => addDays("2027-01-21", -dayCount));
const tagNameArbitrary = textArbitrary.map((text) => parseTagName(text, []).name).filter(Boolean);
const checkInArbitrary = tuple(
  dateArbitrary,
  constantFrom("good", "challenging"),
  textArbitrary.map(normalizeNote),
  uniqueArray(tagNameArbitrary, { maxLength: 3, selector: foldText })
);
const mutatedFileArbitrary = tuple(
  constantFrom(
    LOOP_ARCHIVE,
    OLD_LOOP_ARCHIVE,
    ...Object.values(CSV_SAMPLES).map((text) => strToU8(text))
  ),
  array(tuple(nat(), nat(127)), { minLength: 1 })
).map(([sampleBytes, mutations]) => {
  const bytes = sampleBytes.slice();

  for (const [index, byte] of mutations) {
    bytes[index % bytes.length] = byte;
  }

  return bytes;
});

test("an exported check-in imports unchanged", () => {
  assert(
    property(checkInArbitrary, (checkIn) => {
      expect(importCsv(exportCheckIn(checkIn)).checkIns).toEqual([checkIn]);
    }),
    OPTIONS
  );
});

test("no exported cell starts a formula", () => {
  assert(
    property(checkInArbitrary, (checkIn) => {
      const cells = Papa.parse(exportCheckIn(checkIn), { delimiter: "," }).data.flat();

      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    OPTIONS
  );
});

test.each(["kg", "lb"])("a weight exported in %s imports unchanged", (weightUnit) => {
  assert(
    property(dateArbitrary, integer({ max: 40000, min: 2000 }), (date, hundredths) => {
      const weightEntries = createWeightEntries({ [date]: hundredths / 100 });
      const text = serializeWeightsCsv({ settings: { weightUnit }, weightEntries });

      expect(importCsv(text).weights).toEqual([[date, hundredths / 100]]);
    }),
    OPTIONS
  );
});

test.each([
  ["arbitrary bytes", uint8Array()],
  [
    "arbitrary CSV tokens",
    string({ maxLength: 40, size: "max", unit: syntaxArbitrary }).map((text) => strToU8(text)),
  ],
  ["mutated samples", mutatedFileArbitrary],
])("%s throw nothing but ImportError", (_, bytesArbitrary) => {
  assert(
    property(bytesArbitrary, (bytes) => {
      expect(findUnexpectedError(bytes)).toBeNull();
    }),
    OPTIONS
  );
});

function exportCheckIn([date, outcome, note, tagNames]) {
  const tags = tagNames.map((name) => createTag({ name }));
  const checkIn = createCheckIn({ date, note, outcome, tagIds: tags.map(({ id }) => id) });

  return serializeCheckInsCsv({ checkIns: [checkIn], tags });
}

function findUnexpectedError(bytes) {
  try {
    const source = parseImportSource(bytes);
    const table = source.habits ? parseLoopHabit(source.habits[0]) : source.table;

    if (table) {
      importTable(table, { dateOrder: "dayFirst", weightUnit: "kg" });
    }

    return null;
  } catch (error) {
    return error instanceof ImportError ? null : error;
  }
}
