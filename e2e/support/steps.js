// Each function returns a step: an async function of the Playwright page.
// A string `name` must equal the whole accessible name. Pass a RegExp to match a part of it.

const LONG_PRESS_MS = 800;

/** A sheet renders after the screen under it, so the last match is the one on top. */
export function getButton(page, name) {
  return page.getByRole("button", { exact: true, name }).last();
}

export function pressButton(name) {
  return (page) => getButton(page, name).click();
}

export function selectSegment(name) {
  return (page) => page.getByRole("radio", { exact: true, name }).last().click();
}

/** Presses the button that opens the file picker, and chooses a file with content. */
export function chooseFile(buttonName, fileName, content) {
  return async (page) => {
    const fileChooserPromise = page.waitForEvent("filechooser");
    await getButton(page, buttonName).click();
    await (
      await fileChooserPromise
    ).setFiles({
      buffer: Buffer.from(content),
      mimeType: "application/octet-stream",
      name: fileName,
    });
  };
}

export function toggleChip(name) {
  return (page) => page.getByRole("checkbox", { exact: true, name }).last().click();
}

export function openTab(name) {
  return (page) => page.getByRole("tab", { name }).click();
}

export function toggleSwitch(name) {
  return (page) => page.getByRole("switch", { exact: true, name }).last().click();
}

export function touchChart(chartName) {
  return (page) => page.getByTestId(`${chartName}-chart-plot`).click();
}

export function swipeButtonLeft(name) {
  return async (page) => {
    await getButton(page, name).hover();
    const { height, x, y } = await getButton(page, name).boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + height / 2, { steps: 10 });
    await page.mouse.up();
  };
}

export function longPressButton(name) {
  return (page) => getButton(page, name).click({ delay: LONG_PRESS_MS });
}

export function fillField(name, text) {
  return (page) => page.getByRole("textbox", { exact: true, name }).fill(text);
}

/** Waits until text is rendered, without scrolling. */
export function waitForText(text) {
  return (page) => page.getByText(text).last().waitFor();
}

export function scrollToText(text) {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: "center" }));
}
