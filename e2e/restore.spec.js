import fs from "node:fs/promises";
import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { openPreview } from "./support/preview";
import { chooseFile, fillField, getButton, openTab, toggleChip } from "./support/steps";

const NOTE = '=Späte Schicht, "lunch" at 4 🌱';

test("moves a history from one fresh install to another", async ({ browser, page }) => {
  await openPreview(page);
  await getButton(page, "Skip").click();
  await getButton(page, "Start").click();
  await getButton(page, "Challenging day").click();
  await fillField("What made today hard?", NOTE)(page);
  await toggleChip("Tired")(page);
  await openTab("Settings")(page);
  await getButton(page, /^Export data/).click();
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, /^Backup file/).click();
  const download = await downloadPromise;

  const secondPage = await browser.newPage();
  await openPreview(secondPage);
  await getButton(secondPage, "Skip").click();
  await chooseFile(
    "Restore from a backup",
    download.suggestedFilename(),
    await fs.readFile(await download.path())
  )(secondPage);
  await getButton(secondPage, "Restore").click();
  await expect(secondPage.getByText("Today is noted")).toBeVisible();
  await secondPage.reload();

  await expect(secondPage.getByRole("textbox")).toHaveValue(NOTE);
  await expect(secondPage.getByRole("checkbox", { name: "Tired" })).toBeChecked();
  await secondPage.close();
});
