// Writes the icons and splash images to assets/images/. Run `node scripts/generateIcons.js`.
const path = require("node:path");
const { chromium } = require("@playwright/test");

const playwrightConfig = require("../playwright.config");
const { ROOT_DIRECTORY } = require("./directories");

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets", "images");

// The level 2 sprout of components/illustrations/OutcomeShape.js, centred on the origin. Its stem
// and leaves are enlarged so that it stays legible at 24 pixels.
const LEAF_PATH = "M0 0C1-10 9-16 20-15C20-5 12 2 0 0Z";
const SPROUT_HEIGHT = 52;

const GREEN_BACKGROUND = "linear-gradient(#37805B, #286546)";
const CREAM_COLORS = { accent: "#B5DDBF", primary: "#F6F4EE" };
const DARK_COLORS = { accent: "#4F9A6C", primary: "#86CB9C" };
const GRAYSCALE_COLORS = { accent: "#B3B3B3", primary: "#FFFFFF" };
const ALPHA_MASK_COLORS = { accent: "#FFFFFF", primary: "#FFFFFF" };

// heightRatio is the sprout's height over the image's. Android launchers may crop everything
// outside a centred circle whose diameter is 66/108 of an adaptive icon.
const IMAGES = {
  icon: { background: GREEN_BACKGROUND, colors: CREAM_COLORS, heightRatio: 0.64 },
  "icon-dark": { colors: DARK_COLORS, heightRatio: 0.64 },
  "icon-tinted": { background: "#000000", colors: GRAYSCALE_COLORS, heightRatio: 0.64 },
  "adaptive-foreground": { colors: CREAM_COLORS, heightRatio: 0.4 },
  "adaptive-monochrome": { colors: ALPHA_MASK_COLORS, heightRatio: 0.4 },
  "notification-icon": { colors: ALPHA_MASK_COLORS, heightRatio: 0.9, size: 96 },
  "splash-light": { colors: CREAM_COLORS, heightRatio: 0.64 },
  "splash-dark": { colors: DARK_COLORS, heightRatio: 0.64 },
};

function createSvg({ background = "none", colors, heightRatio, size = 1024 }) {
  const viewBoxSize = SPROUT_HEIGHT / heightRatio;
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(" ");

  return `
    <svg width="${size}" height="${size}" viewBox="${viewBox}" style="background: ${background}">
      ${createLeaf(colors.accent, "translate(-1 16) scale(-0.92 0.92) rotate(8)")}
      ${createLeaf(colors.accent, "translate(-1 -3.5) scale(-0.92 0.92) rotate(-8)")}
      ${createLeaf(colors.primary, "translate(-1.6 -4.6) scale(1.2) rotate(-8)")}
      <path d="M-1 24.5V-3Q-1-8 2-12" fill="none" stroke="${colors.primary}"
        stroke-linecap="round" stroke-width="3" />
    </svg>`;
}

function createLeaf(color, transform) {
  return `<path d="${LEAF_PATH}" fill="${color}" transform="${transform}" />`;
}

async function writeImages() {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  const page = await browser.newPage();

  for (const [name, image] of Object.entries(IMAGES)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await page.setContent(createSvg(image));
    await page.locator("svg").screenshot({ omitBackground: true, path: outputPath });
  }

  await browser.close();
}

writeImages();
