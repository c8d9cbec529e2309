import path from "node:path";

import { chromium } from "@playwright/test";

import { TRAY_PATH } from "@/components/card-box/trayPath";
import { COLOR_SCHEMES, type Colors } from "@/constants/colors";
import { BOXES } from "@/domain/progress";

import { getChromiumOptions } from "./chromium";
import { ROOT_DIRECTORY } from "./expoExport";

const { light, dark } = COLOR_SCHEMES;

type IconSpecification = {
  name: string;
  size: number;
  /** The height of the card box as a share of `size`. */
  scale: number;
  artwork: string;
  background?: string;
};

const ICONS: IconSpecification[] = [
  { name: "icon", size: 1024, scale: 0.66, artwork: drawColorBox(light), background: light.canvas },
  {
    name: "icon-dark",
    size: 1024,
    scale: 0.66,
    artwork: drawColorBox(dark),
    background: dark.canvas,
  },
  // Android can crop an adaptive icon to a circle of 61% of its size.
  { name: "adaptive-foreground", size: 432, scale: 0.45, artwork: drawColorBox(light) },
  { name: "adaptive-monochrome", size: 432, scale: 0.45, artwork: drawSilhouette() },
  { name: "notification", size: 96, scale: 0.92, artwork: drawSilhouette() },
  { name: "splash", size: 800, scale: 0.6, artwork: drawColorBox(light) },
  { name: "splash-dark", size: 800, scale: 0.6, artwork: drawColorBox(dark) },
];

/** Draws the cards from back to front, then the tray and its plate, in 56 × 64 units. */
function drawBox(cardFills: string[], trayFill: string, gapFill: string): string {
  const cards = cardFills.map((fill, index) => {
    const depth = cardFills.length - 1 - index;
    return `<rect x="${4 + depth * 2}" y="${24 - depth * 6}" width="${48 - depth * 4}" height="24" rx="3.5"
      fill="${fill}" stroke="${gapFill}" stroke-width="2.6" paint-order="stroke" />`;
  });
  return `${cards.join("")}
    <path d="${TRAY_PATH}" fill="${trayFill}" stroke="${gapFill}" stroke-width="2.6" paint-order="stroke" />
    <rect x="18" y="43" width="20" height="12" rx="3.5" fill="${gapFill}" />`;
}

/** One card for each box, with box 1 at the back. */
function drawColorBox(colors: Colors): string {
  const cardFills = BOXES.map((box) => colors[`box${box}`]);
  return drawBox(cardFills, colors.accent, colors.canvas);
}

/** White on transparent, because Android tints the alpha channel. */
function drawSilhouette(): string {
  const cardFills = BOXES.map(() => "white");
  return `<mask id="box">${drawBox(cardFills, "white", "black")}</mask>
    <rect width="56" height="64" fill="white" mask="url(#box)" />`;
}

async function renderIcons() {
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, scale, artwork, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const viewSize = 64 / scale;
    await page.setContent(`<body style="margin: 0; background: ${background ?? "none"}">
      <svg style="display: block" viewBox="${28 - viewSize / 2} ${32 - viewSize / 2} ${viewSize} ${viewSize}">${artwork}</svg>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, "assets/images", `${name}.png`),
      omitBackground: !background,
    });
  }
  await browser.close();
}

void renderIcons();
