const IDLE_FRAME_COUNT = 6;

/** Opens path with query as its search parameters, and waits for the first screen. */
export async function openPreview(page, { path = "/", ...query } = {}) {
  await page.goto(`${path}?${new URLSearchParams(query)}`);
  await page.locator("#root", { hasText: /\w/ }).waitFor();
}

/** The app follows the system appearance live, so one page load serves every palette. */
export async function setPalette(page, palette) {
  await page.emulateMedia({ colorScheme: palette });
  await waitUntilIdle(page);
}

/** Resolves when the DOM has not changed for IDLE_FRAME_COUNT animation frames. */
export function waitUntilIdle(page) {
  return page.evaluate(async (requiredFrameCount) => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => {
      idleFrameCount = 0;
    });
    observer.observe(document, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });

    while (idleFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      idleFrameCount += 1;
    }

    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}
