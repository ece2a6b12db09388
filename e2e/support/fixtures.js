import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  consoleErrors: [
    async ({ context }, runTest) => {
      const consoleErrors = [];
      context.on("weberror", (webError) => consoleErrors.push(webError.error().message));
      context.on("console", (message) => {
        if (message.type() === "error") {
          consoleErrors.push(message.text());
        }
      });

      await runTest(consoleErrors);

      expect(consoleErrors).toEqual([]);
    },
    { auto: true },
  ],

  externalRequestUrls: [
    async ({ baseURL, context }, runTest) => {
      const externalRequestUrls = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          externalRequestUrls.push(route.request().url());
          return route.abort();
        }
      );

      await runTest(externalRequestUrls);

      expect(externalRequestUrls).toEqual([]);
    },
    { auto: true },
  ],
});
