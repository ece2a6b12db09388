import { BADGE_COLORS, PALETTES } from "../../design/colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_BACKGROUNDS = {
  challengingText: ["background", "surface", "challengingContainer"],
  danger: ["background", "surface"],
  good: ["background", "surface", "goodContainer"],
  onChallenging: ["challenging"],
  onGood: ["good"],
  onPrimary: ["primary", "danger"],
  secondaryText: ["background", "surface", "surfaceVariant"],
  text: [
    "background",
    "surface",
    "surfaceVariant",
    "selectedSegment",
    "goodContainer",
    "challengingContainer",
  ],
};
const GRAPHIC_BACKGROUNDS = {
  good: ["surfaceVariant"],
  outline: ["background", "surface", "surfaceVariant"],
  switchThumb: ["switchTrack", "outline"],
  switchTrack: ["surface"],
};

test("calculateContrast returns the WCAG ratio of #767676 on white", () => {
  expect(calculateContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))("the %s palette", (_name, colors) => {
  test.each(listPairs(TEXT_BACKGROUNDS))("%s text on %s has 4.5:1 contrast", (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST
    );
  });

  test.each(listPairs(GRAPHIC_BACKGROUNDS))("%s on %s has 3:1 contrast", (graphic, background) => {
    expect(calculateContrast(colors[graphic], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST
    );
  });
});

test.each(Object.entries(BADGE_COLORS))("a %s badge label has 4.5:1 contrast", (_kind, colors) => {
  expect(calculateContrast(colors.label, colors.fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

function listPairs(backgroundsByForeground) {
  return Object.entries(backgroundsByForeground).flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => [foreground, background])
  );
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the relative luminance of an sRGB color, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
