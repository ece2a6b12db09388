import { expect } from "@playwright/test";
import { sharedPageTest as test } from "./support/fixtures";
import { openPreview, waitUntilIdle } from "./support/preview";
import { getButton } from "./support/steps";

const FONT_SCALES = [1, 1.15, 1.5, 2];
const SCENARIOS = ["new-user", "long-text", "streaks-hidden"];
// The last width is that of the configured viewport, which the next test on the page expects.
const WIDTHS = [320, 360, 375, 412, 430, 390];

for (const scenario of SCENARIOS) {
  for (const fontScale of FONT_SCALES) {
    test(`keeps the outcome buttons in position in ${scenario} at font scale ${fontScale}`, async ({
      page,
    }) => {
      await page.emulateMedia({ reducedMotion: "reduce" });
      await openPreview(page, { fontScale, now: "2027-01-21T20:41", scenario });
      const expectedBoxes = await measureButtonByWidth(page);

      await logOutcome(page, "Good day", "Today was good");
      expect(await measureButtonByWidth(page)).toEqual(expectedBoxes);

      await logOutcome(page, "Challenging day", "Today is noted");
      expect(await measureButtonByWidth(page)).toEqual(expectedBoxes);
    });
  }
}

async function logOutcome(page, buttonName, expectedTitle) {
  // click() would scroll the button into view.
  await getButton(page, buttonName).dispatchEvent("click");
  await page.getByRole("heading", { name: expectedTitle }).waitFor();
}

/** Measures the second button, whose position also depends on the size of the first. */
async function measureButtonByWidth(page) {
  const boxesByWidth = {};

  for (const width of WIDTHS) {
    await page.setViewportSize({ ...page.viewportSize(), width });
    await waitUntilIdle(page);
    boxesByWidth[width] = await getButton(page, "Challenging day").boundingBox();
  }

  return boxesByWidth;
}
