import { array, assert, asyncProperty, integer, record } from "fast-check";
import { clearCheckIn, saveCheckIn } from "../../actions/checkIns";
import { readEarnedBadges } from "../../storage/earnedBadgesTable";
import { readSettings } from "../../storage/settingsTable";
import { readUserData } from "../../storage/userData";
import { outcomeArbitrary, PROPERTY_OPTIONS } from "../../test/arbitraries";
import { createCheckIns, createConsecutiveCheckIns } from "../../test/builders";
import { calculateExpectedBestStreak, listExpectedBadgeIds } from "../../test/referenceRules";
import { createTestServices } from "../../test/services";
import { listDates } from "../../utils/localDates";

const TODAY = "2027-01-21";
const EDITABLE_DATES = listDates("2027-01-15", TODAY);

test("a backfill that completes a streak earns its badge today", async () => {
  const checkIns = createCheckIns({ "2027-01-15": "good", "2027-01-17": "good" });
  const services = await createTestServices({ checkIns });

  await saveCheckIn(services, { date: "2027-01-16", outcome: "good" });

  expect(await readEarnedBadges(services.connection)).toEqual([
    { badgeId: "streak-3", earnedAt: "2027-01-21T20:00:00.000Z", earnedOnDate: TODAY },
  ]);
});

test("a badge found at launch is dated the day its threshold was reached", async () => {
  const { connection } = await createTestServices({
    checkIns: createConsecutiveCheckIns(5, "2027-01-05"),
  });

  expect(await readEarnedBadges(connection)).toMatchObject([
    { badgeId: "streak-3", earnedOnDate: "2027-01-03" },
  ]);
});

test("an edit that shortens a streak keeps its badge and maxStreakLength", async () => {
  const services = await createTestServices({ checkIns: createConsecutiveCheckIns(3, TODAY) });

  await clearCheckIn(services, { date: "2027-01-20" });

  expect(await readEarnedBadges(services.connection)).toMatchObject([{ badgeId: "streak-3" }]);
  expect(await readSettings(services.connection)).toMatchObject({ maxStreakLength: 3 });
});

test("Comeback is earned when the challenging date is entered second", async () => {
  const services = await createTestServices({ checkIns: createCheckIns({ [TODAY]: "good" }) });

  const result = await saveCheckIn(services, { date: "2027-01-20", outcome: "challenging" });

  expect(result.newBadgeIds).toEqual(["comeback"]);
});

test("switching the outcome of one date is not a comeback", async () => {
  const services = await createTestServices({
    checkIns: createCheckIns({ [TODAY]: "challenging" }),
  });

  const result = await saveCheckIn(services, { date: TODAY, outcome: "good" });

  expect(result.newBadgeIds).toEqual([]);
});

test("any sequence of edits stores every achievement that the reference reaches", async () => {
  const editArbitrary = record({ index: integer({ max: 6, min: 0 }), outcome: outcomeArbitrary });

  await assert(
    asyncProperty(array(editArbitrary, { minLength: 10 }), async (edits) => {
      const services = await createTestServices();
      const histories = [EDITABLE_DATES.map(() => null)];

      for (const { index, outcome } of edits) {
        const applyEdit = outcome ? saveCheckIn : clearCheckIn;
        await applyEdit(services, { date: EDITABLE_DATES[index], outcome });
        histories.push(histories.at(-1).with(index, outcome));
      }

      const { earnedBadges, settings } = await readUserData(services.connection, TODAY);
      const badgeIds = earnedBadges.map(({ badgeId }) => badgeId);
      expect(new Set(badgeIds)).toEqual(new Set(histories.flatMap(listExpectedBadgeIds)));
      expect(settings.maxStreakLength).toBe(
        Math.max(...histories.map(calculateExpectedBestStreak))
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 }
  );
});
