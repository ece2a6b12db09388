import { CHALLENGING, GOOD } from "../constants/outcomes";

/** The side of one day's square, in SVG units. */
export const MARK_CELL_SIZE = 12;

// Each shape starts at the center of its cell. Outcomes differ in shape, not only in color.
const SHAPES = {
  [CHALLENGING]: "m0-5.4l5.4 5.4l-5.4 5.4l-5.4-5.4z",
  [GOOD]: "m-4.8 0a4.8 4.8 0 1 0 9.6 0a4.8 4.8 0 1 0 -9.6 0z",
  future: "m-1 0a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z",
  unlogged: "m-3.8 0a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0 -7.6 0z",
};

/**
 * Returns SVG path data for rows of days, as { challenging, future, good, unlogged }: diamonds,
 * points, dots, and circles to outline. Null cells are left empty.
 */
export function buildDayMarkPaths(weeks) {
  const paths = { [CHALLENGING]: "", [GOOD]: "", future: "", unlogged: "" };

  weeks.forEach((days, rowIndex) => {
    days.forEach((day, columnIndex) => {
      if (day) {
        const name = day.isFuture ? "future" : (day.outcome ?? "unlogged");
        paths[name] += `M${getCellCenter(columnIndex)} ${getCellCenter(rowIndex)}${SHAPES[name]}`;
      }
    });
  });

  return paths;
}

export function getCellCenter(index) {
  return (index + 0.5) * MARK_CELL_SIZE;
}
