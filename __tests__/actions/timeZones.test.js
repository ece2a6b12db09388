import { saveCheckIn } from "../../actions/checkIns";
import { refreshLocalTime } from "../../actions/deviceState";
import { createConsecutiveCheckIns } from "../../test/builders";
import { readOutcomesByDate } from "../../test/database";
import { createTestServices } from "../../test/services";
import { getEditWindowStart } from "../../utils/editWindow";
import { addDays } from "../../utils/localDates";
import { calculateCurrentStreak } from "../../utils/streaks";

test("a streak continues across the start of daylight saving time in Berlin", async () => {
  const services = await createTestServices({ timeZone: "Europe/Berlin" });

  await saveGoodDayAt(services, "2027-03-27T23:30+01:00");
  await saveGoodDayAt(services, "2027-03-28T23:30+02:00");
  await saveGoodDayAt(services, "2027-03-29T00:30+02:00");

  expect(getStreakLength(services)).toBe(3);
});

test("yesterday and the edit window count dates after a 23-hour day", async () => {
  const { store } = await createTestServices({
    now: "2027-03-29T00:30+02:00",
    timeZone: "Europe/Berlin",
  });
  const { today } = store.getState();

  expect(addDays(today, -1)).toBe("2027-03-28");
  expect(getEditWindowStart(today)).toBe("2027-03-23");
});

test("the repeated 01:30 in New York gives one check-in", async () => {
  const services = await createTestServices({ timeZone: "America/New_York" });

  await saveGoodDayAt(services, "2027-11-07T01:30-04:00");
  await saveGoodDayAt(services, "2027-11-07T01:30-05:00");

  expect(await readOutcomesByDate(services.connection)).toEqual({ "2027-11-07": "good" });
});

describe("after travel from Auckland on 01-08 to Honolulu on 01-07", () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices({
      now: "2027-01-07T20:00+13:00",
      timeZone: "Pacific/Auckland",
    });
    await saveGoodDayAt(services, "2027-01-07T20:00+13:00");
    await saveGoodDayAt(services, "2027-01-08T09:00+13:00");
    services.clock.setTimeZone("Pacific/Honolulu");
    await setTime(services, "2027-01-07T21:00-10:00");
  });

  test("both check-ins keep their dates", async () => {
    expect(await readOutcomesByDate(services.connection)).toEqual({
      "2027-01-07": "good",
      "2027-01-08": "good",
    });
  });

  test("01-08 counts only once that date arrives", async () => {
    expect(getStreakLength(services)).toBe(1);

    await setTime(services, "2027-01-08T00:01-10:00");

    expect(getStreakLength(services)).toBe(2);
  });
});

test("a check-in after today earns its badge only once its date arrives", async () => {
  const services = await createTestServices({
    checkIns: createConsecutiveCheckIns(3, "2027-01-22"),
  });
  expect(services.store.getState().earnedBadges).toEqual([]);

  await setTime(services, "2027-01-22T00:00Z");

  expect(services.store.getState().earnedBadges).toMatchObject([{ badgeId: "streak-3" }]);
});

function setTime(services, now) {
  services.clock.setNow(now);

  return refreshLocalTime(services);
}

async function saveGoodDayAt(services, now) {
  await setTime(services, now);
  await saveCheckIn(services, { date: services.store.getState().today, outcome: "good" });
}

function getStreakLength({ store }) {
  const { checkIns, today } = store.getState();

  return calculateCurrentStreak(checkIns, today);
}
