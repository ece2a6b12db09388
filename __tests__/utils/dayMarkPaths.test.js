import { buildDayMarkPaths } from "../../utils/dayMarkPaths";

test("gives the two outcomes different shapes", () => {
  const { good } = buildDayMarkPaths([[{ outcome: "good" }]]);
  const { challenging } = buildDayMarkPaths([[{ outcome: "challenging" }]]);

  expect(good).not.toBe(challenging);
});

test("draws each day once, at the center of its cell, in the path of its kind", () => {
  const weeks = [
    [null, { outcome: "good" }, { outcome: "challenging" }],
    [{ outcome: null }, { isFuture: true, outcome: null }, null],
  ];

  expect(buildDayMarkPaths(weeks)).toEqual({
    challenging: expect.stringMatching(/^M30 6m[^M]+$/),
    future: expect.stringMatching(/^M18 18m[^M]+$/),
    good: expect.stringMatching(/^M18 6m[^M]+$/),
    unlogged: expect.stringMatching(/^M6 18m[^M]+$/),
  });
});
