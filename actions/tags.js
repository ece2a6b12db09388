import { writeCheckIns } from "../storage/checkInsTable";
import { writeTags } from "../storage/tagsTable";
import { upsertItems } from "../utils/collections";
import { findByDate, replaceByDate } from "../utils/datedRecords";
import { assertInEditWindow } from "../utils/editWindow";
import { commitTransaction } from "./transaction";

/** Adds the tag, or replaces the one with the same id. With a date, also selects it on that date. */
export function saveTag(services, { date, id, isHidden, name }) {
  const { clock } = services;
  const tag = { id, isHidden, name };

  return commitTransaction(services, async (connection, { checkIns, tags }) => {
    const checkIn = date ? findByDate(checkIns, date) : null;
    const changes = { tags: upsertItems(tags, [tag], "id") };
    await writeTags(connection, [tag]);

    if (checkIn && !checkIn.tagIds.includes(id)) {
      assertInEditWindow(date, clock.getToday());
      const tagIds = [...checkIn.tagIds, id];
      const taggedCheckIn = { ...checkIn, tagIds, updatedAt: clock.getTimestamp() };
      await writeCheckIns(connection, [taggedCheckIn]);
      changes.checkIns = replaceByDate(checkIns, date, [taggedCheckIn]);
    }

    return { changes };
  });
}
