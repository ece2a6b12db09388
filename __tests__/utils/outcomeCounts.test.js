import { createCheckIns } from "../../test/builders";
import { countOutcomes } from "../../utils/outcomeCounts";

test("excludes unlogged dates from goodRate", () => {
  const checkIns = createCheckIns({ "2027-01-01": "good", "2027-01-08": "challenging" });

  expect(countOutcomes(checkIns)).toEqual({
    challengingCount: 1,
    goodCount: 1,
    goodRate: 0.5,
    loggedCount: 2,
  });
});

test("goodRate is null without check-ins", () => {
  expect(countOutcomes([]).goodRate).toBeNull();
});
