import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  consoleErrors: [checkConsoleErrors, { auto: true }],
  requestOrigins: [checkRequestOrigins, { auto: true }],
});

/**
 * Like `test`, but each worker reuses one page, whose caches halve the time of a page load.
 * Browser storage is shared too, so use it only with scenarios, which run in memory.
 */
export const sharedPageTest = test.extend({
  context: ({ sharedPage }, runTest) => runTest(sharedPage.context()),
  page: ({ sharedPage }, runTest) => runTest(sharedPage),
  sharedPage: [createSharedPage, { scope: "worker" }],
});

async function checkConsoleErrors({ context }, runTest) {
  const consoleErrors = [];
  const recordUncaughtError = (webError) => consoleErrors.push(webError.error().message);

  function recordMessage(message) {
    if (message.type() === "error") {
      consoleErrors.push(message.text());
    }
  }

  context.on("console", recordMessage).on("weberror", recordUncaughtError);
  await runTest(consoleErrors);
  context.off("console", recordMessage).off("weberror", recordUncaughtError);

  expect(consoleErrors).toEqual([]);
}

async function checkRequestOrigins({ baseURL, context }, runTest) {
  const requestOrigins = new Set();
  const recordRequest = (request) => requestOrigins.add(new URL(request.url()).origin);

  context.on("request", recordRequest);
  await runTest(requestOrigins);
  context.off("request", recordRequest);

  expect([...requestOrigins]).toEqual([baseURL]);
}

async function createSharedPage({ browser }, runTests, { project }) {
  const page = await browser.newPage({ ...project.use, ...project.use.contextOptions });
  await runTests(page);
  await page.close();
}
