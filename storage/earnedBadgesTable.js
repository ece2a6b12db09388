import { deleteRows, selectRows, upsertRows } from "./sqlStatements";

const TABLE = {
  columns: ["badgeId", "earnedAt", "earnedOnDate"],
  keyColumn: "badgeId",
  name: "earned_badges",
};

export function readEarnedBadges(connection) {
  return selectRows(connection, TABLE, "rowid");
}

export function deleteEarnedBadges(connection, badgeIds) {
  return deleteRows(connection, TABLE, badgeIds);
}

export function writeEarnedBadges(connection, earnedBadges) {
  return upsertRows(connection, TABLE, earnedBadges);
}
