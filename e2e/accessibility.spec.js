import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { setPalette } from "./support/preview";
import { defineStateTests } from "./support/states";

const FAILING_IMPACTS = ["serious", "critical"];

defineStateTests(async ({ openState, page }) => {
  // axe would measure the contrast of text that is still fading in.
  await page.emulateMedia({ colorScheme: "light", reducedMotion: "reduce" });
  await openState();

  for (const palette of ["light", "dark"]) {
    await setPalette(page, palette);

    expect.soft(await listViolations(page), `violations in the ${palette} palette`).toEqual([]);
  }
});

async function listViolations(page) {
  // The app has no frames, so legacy mode checks the same nodes without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();

  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
