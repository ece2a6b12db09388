import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { openPreview } from "./support/preview";
import { getButton } from "./support/steps";

const MODULE_START = "__d(function";

/** For each library or feature, a string that survives minification in its modules only. */
const DEFERRED_CODE_MARKERS = {
  "backup validation": "unrecognized_keys",
  "CSV parsing": "BAD_DELIMITERS",
  "PDF layout": "@page",
  "PDF printing": "selectPrinter",
  Skia: "SkiaPictureView",
  "victory-native": "chartPressState",
  "zip extraction": "invalid zip data",
};

test("evaluates no chart, import or PDF code up to the first check-in", async ({ page }) => {
  await page.coverage.startJSCoverage();
  await openPreview(page, { scenario: "typical" });
  await getButton(page, "Good day").click();
  await expect(page.getByText("Today was good")).toBeVisible();
  const modules = (await page.coverage.stopJSCoverage()).flatMap(listModules);

  for (const [name, marker] of Object.entries(DEFERRED_CODE_MARKERS)) {
    const matchingModules = modules.filter(({ source }) => source.includes(marker));
    const evaluatedCount = matchingModules.filter(({ isEvaluated }) => isEvaluated).length;

    expect(matchingModules.length, `modules of ${name}`).toBeGreaterThan(0);
    expect.soft(evaluatedCount, `evaluated modules of ${name}`).toBe(0);
  }
});

/** Returns the Metro modules in the coverage of one script. Each is one factory function. */
function listModules({ functions, source }) {
  const prefixLength = MODULE_START.indexOf("function");

  return functions
    .map(({ ranges }) => ranges[0])
    .filter(
      ({ startOffset }) =>
        source.startsWith(MODULE_START, startOffset - prefixLength) && startOffset > 0
    )
    .map(({ count, endOffset, startOffset }) => ({
      isEvaluated: count > 0,
      source: source.slice(startOffset, endOffset),
    }));
}
