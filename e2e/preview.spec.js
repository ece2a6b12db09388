import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { openPreview } from "./support/preview";
import { getButton } from "./support/steps";

test("holds a second tab at a notice until the first tab closes", async ({ context, page }) => {
  await openPreview(page);
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByRole("alert")).toContainText("Lovage is open in another tab");

  await page.close();

  await expect(getButton(secondPage, "Skip")).toBeVisible();
});

test("leaves the stored database unchanged by a scenario", async ({ page }) => {
  await openPreview(page, { scenario: "typical" });

  await openPreview(page);

  await expect(getButton(page, "Skip")).toBeVisible();
});

test("starts the clock at the now parameter", async ({ page }) => {
  await openPreview(page, { now: "2028-02-29T09:00", scenario: "new-user" });

  await expect(page.getByText("Tuesday, February 29")).toBeVisible();
});

test("rejects a now parameter that is not a calendar date", async ({ page }) => {
  await page.goto("/?now=2027-02-30T09:00");

  await expect(page.getByRole("alert")).toContainText('now "2027-02-30T09:00" is not');
});

test("lists the known scenarios for an unknown name", async ({ page }) => {
  await page.goto("/?scenario=unknown");

  await expect(page.getByRole("alert")).toContainText(/"unknown" is not one of: .*typical/);
});
