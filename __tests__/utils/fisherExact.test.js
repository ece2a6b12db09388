import { calculateFisherPValue } from "../../utils/fisherExact";

// The expected values are from SciPy's fisher_exact.
test.each([
  [1, 8, 38, 48, 0.000551],
  [3, 12, 54, 72, 0.00134],
  [3, 8, 34, 48, 0.10487],
  [28, 31, 24, 46, 0.000448],
])(
  "%i of %i against %i of %i gives p = %f",
  (goodCount, loggedCount, otherGoodCount, otherLoggedCount, expectedPValue) => {
    const others = { goodCount: otherGoodCount, loggedCount: otherLoggedCount };

    expect(calculateFisherPValue({ goodCount, loggedCount }, others)).toBeCloseTo(
      expectedPValue,
      6
    );
  }
);

test("equal rates over ten years give p = 1 without overflow", () => {
  expect(
    calculateFisherPValue(
      { goodCount: 364, loggedCount: 520 },
      { goodCount: 2184, loggedCount: 3120 }
    )
  ).toBeCloseTo(1, 6);
});
