import {
  assert,
  asyncProperty,
  constantFrom,
  json,
  jsonValue,
  nat,
  oneof,
  tuple,
  uint8Array,
} from "fast-check";
import { readImportFile } from "../../actions/importFiles";
import { createMemoryFile } from "../../dev/fakes/fakeBackupStorage";
import { PROPERTY_OPTIONS } from "../../test/arbitraries";
import { createBackupText, readStoredData } from "../../test/backups";
import {
  createCheckIn,
  createTag,
  createWeightEntries,
  createWeightEntry,
} from "../../test/builders";
import { createTestServices } from "../../test/services";

const CHECK_IN = createCheckIn({ date: "2027-01-20" });
const BACKUP_TEXT = createBackupText({ checkIns: [CHECK_IN] });
const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

let services;

beforeEach(async () => {
  services = await createTestServices({ checkIns: [createCheckIn({ date: "2027-01-01" })] });
});

test.each([
  ["{}", "{}", /empty/],
  ["[]", "[]", /empty/],
  ["another app's JSON", '{"habits":[]}', /isn’t a Lovage backup/],
  ["a truncated file", BACKUP_TEXT.slice(0, -20), /incomplete/],
  ["a newer format", createBackupText({ formatVersion: 2 }), /newer version/],
  ["a missing format", createBackupText({ formatVersion: undefined }), /no format version/],
  ["a file without check-ins", createBackupText({ checkIns: undefined }), /no list of check-ins/],
  ["an impossible date", createTextWithCheckIn({ date: "2027-02-30" }), /date: “2027-02-30”/],
  ["an unknown outcome", createTextWithCheckIn({ outcome: "great" }), /outcome: “great”/],
  ["a note of 281 characters", createTextWithCheckIn({ note: "a".repeat(281) }), /note: “a+…”/],
  ["an unknown tag", createTextWithCheckIn({ tagIds: ["gym"] }), /tag: “gym”/],
  [
    "a tag name with the separator",
    createBackupText({ tags: [createTag({ name: "a|b" })] }),
    /name: “a\|b”/,
  ],
  [
    "a timestamp that Date cannot parse",
    createTextWithCheckIn({ createdAt: "2027-01-20T12:00:00+01" }),
    /creation time: “2027-01-20T12:00:00\+01”/,
  ],
  [
    "a repeated date",
    createBackupText({ checkIns: [CHECK_IN, CHECK_IN] }),
    /“2027-01-20” appears more than once/,
  ],
  ["19.95 kg", createTextWithWeight(19.95), /invalid weight: “19.95”/],
  ["400.08 kg", createTextWithWeight(400.08), /“400.08”/],
  [
    "an invalid setting",
    createBackupText({ settings: { reminderTime: "24:00" } }),
    /reminder time: “24:00”/,
  ],
  ["100,001 rows", createBackupText({ checkIns: Array(100_001).fill({}) }), /100,000 rows/],
])("refuses %s and names the cause", async (_name, text, expectedMessage) => {
  expect(await readContent(text)).toEqual({ errorMessage: expect.stringMatching(expectedMessage) });
});

test.each([
  ["19.96 kg", createTextWithWeight(19.96)],
  ["400.07 kg", createTextWithWeight(400.07)],
  ["a date ahead of today", createTextWithCheckIn({ date: "2027-01-22" })],
  ["a note of 280 emoji", createTextWithCheckIn({ note: "🌿".repeat(280) })],
  ["a check-in without tagIds", createTextWithCheckIn({ tagIds: undefined })],
  ["a byte order mark", `\uFEFF${BACKUP_TEXT}`],
])("accepts %s", async (_name, text) => {
  expect(await readContent(text)).toHaveProperty("importData");
});

test("applies the row limit to each collection, not to their sum", async () => {
  const weightEntries = Array.from({ length: 100_000 }, (_, index) =>
    createWeightEntry({ date: "2027-01-20", id: String(index) })
  );

  const { importData } = await readContent(
    createBackupText({ checkIns: [CHECK_IN], weightEntries })
  );

  expect(importData.weightEntries).toHaveLength(100_000);
});

test("refuses a file over 25 MB without reading it", async () => {
  const file = { name: "large.json", readBytes: jest.fn(), size: 25 * 2 ** 20 + 1 };

  expect((await readImportFile(services, file)).errorMessage).toMatch("25 MB");
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("reports a file that cannot be read", async () => {
  const file = {
    name: "cloud.json",
    readBytes: jest.fn().mockRejectedValue(new Error("offline")),
    size: 1,
  };

  expect((await readImportFile(services, file)).errorMessage).toMatch("couldn’t be read");
});

test("arbitrary bytes never crash the importer or change stored data", async () => {
  const expectedData = await readStoredData(services);
  const contentArbitrary = oneof(
    uint8Array({ size: "medium" }),
    uint8Array({ max: 127, size: "medium" }),
    uint8Array({ size: "medium" }).map((bytes) => Uint8Array.of(...ZIP_SIGNATURE, ...bytes)),
    json(),
    tuple(nat(BACKUP_TEXT.length - 1), nat(255)).map(([index, byte]) =>
      new TextEncoder().encode(BACKUP_TEXT).fill(byte, index, index + 1)
    ),
    tuple(constantFrom(...Object.keys(JSON.parse(BACKUP_TEXT))), jsonValue()).map(([key, value]) =>
      createBackupText({ [key]: value })
    ),
    tuple(constantFrom(...Object.keys(CHECK_IN)), jsonValue()).map(([key, value]) =>
      createTextWithCheckIn({ [key]: value })
    )
  );

  await assert(
    asyncProperty(contentArbitrary, async (content) => {
      await readContent(content);

      // readImportFile catches every error, and records those that are not an ImportError.
      expect(services.diagnostics.events.splice(0)).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 }
  );

  expect(await readStoredData(services)).toEqual(expectedData);
});

function readContent(content) {
  return readImportFile(services, createMemoryFile("backup.json", content));
}

function createTextWithCheckIn(fields) {
  return createBackupText({ checkIns: [{ ...CHECK_IN, ...fields }] });
}

function createTextWithWeight(valueKg) {
  return createBackupText({ weightEntries: createWeightEntries({ "2027-01-20": valueKg }) });
}
