import { splitIntoChunks } from "../utils/collections";
import { deleteCheckIns, writeCheckIns } from "./checkInsTable";
import { deleteEarnedBadges, writeEarnedBadges } from "./earnedBadgesTable";
import { deleteTags, writeTags } from "./tagsTable";
import { deleteWeightEntries, writeWeightEntries } from "./weightEntriesTable";

const RECORDS_PER_PROGRESS_REPORT = 2000;

const TABLE_OPERATIONS = {
  checkIns: { deleteRecords: deleteCheckIns, writeRecords: writeCheckIns },
  earnedBadges: { deleteRecords: deleteEarnedBadges, writeRecords: writeEarnedBadges },
  tags: { deleteRecords: deleteTags, writeRecords: writeTags },
  weightEntries: { deleteRecords: deleteWeightEntries, writeRecords: writeWeightEntries },
};

/** Writes a change set (see utils/import/changeSets). onProgress receives the written fraction. */
export async function writeChangeSet(connection, changeSet, onProgress) {
  const totalCount = Object.values(changeSet).reduce(
    (sum, { savedRecords }) => sum + savedRecords.length,
    0
  );
  let writtenCount = 0;

  for (const [name, { removedKeys = [], savedRecords }] of Object.entries(changeSet)) {
    const { deleteRecords, writeRecords } = TABLE_OPERATIONS[name];
    await deleteRecords(connection, removedKeys);

    for (const records of splitIntoChunks(savedRecords, RECORDS_PER_PROGRESS_REPORT)) {
      await writeRecords(connection, records);
      writtenCount += records.length;
      onProgress?.(writtenCount / totalCount);
    }
  }
}
