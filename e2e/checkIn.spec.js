import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { openPreview } from "./support/preview";
import { getButton } from "./support/steps";

test("keeps the first check-in of a fresh install after a reload", async ({ page }) => {
  await openPreview(page);
  await getButton(page, "Skip").click();
  await getButton(page, "Start").click();
  await getButton(page, "Good day").click();
  await expect(page.getByLabel("Current streak: 1 day")).toBeVisible();

  await page.reload();

  await expect(page.getByLabel("Current streak: 1 day")).toBeVisible();
});

for (const [outcome, label] of [
  ["good", "Good day"],
  ["challenging", "Challenging day"],
]) {
  test(`plays the confirmation animation of a ${outcome} day to its end`, async ({ page }) => {
    await openPreview(page, { scenario: "new-user" });

    await getButton(page, label).click();

    await expect(page.getByTestId(`${outcome}-confirmation`)).toBeVisible();
    await expect(page.getByTestId(`${outcome}-confirmation`)).toBeHidden();
  });
}
