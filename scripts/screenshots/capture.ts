import path from "node:path";

import { type Browser, chromium, type Page } from "@playwright/test";
import i18next from "i18next";
import pLimit from "p-limit";

import { createPreviewUrl } from "@/dev/previewUrl";
import { type Language, LANGUAGES } from "@/domain/preferences";
import "@/locales/i18n";

import { getChromiumOptions } from "../chromium";
import { ROOT_DIRECTORY } from "../expoExport";
import { startPreview } from "../preview";
import { AI_SHOTS } from "./aiShots";
import { applyFontScale } from "./largeText";
import { OFFLINE_SHOTS } from "./offlineShots";
import type { Shot, ShotContext } from "./shot";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const PARALLEL_PAGE_COUNT = 3;
/** Longer than every animation and than the delay before an answer is accepted. */
const SETTLE_DELAY_MS = 400;
const LARGE_DATA_DELAY_MS = 8000;
const LARGE_FONT_SCALE = 2;

const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** Usage: `npm run screenshots -- [pattern]`. `pattern` is a regular expression of shot names. */
async function captureScreenshots() {
  const pattern = new RegExp(process.argv[2] ?? "");
  const shots = [...OFFLINE_SHOTS, ...AI_SHOTS].filter((shot) => pattern.test(shot.name));
  const preview = await startPreview();
  const { args = [], ...launchOptions } = getChromiumOptions();
  const browser = await chromium.launch({
    ...launchOptions,
    args: [...args, "--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
  });
  const enqueue = pLimit(PARALLEL_PAGE_COUNT);
  const jobs = shots.flatMap((shot) =>
    LANGUAGES.map((language) =>
      enqueue(() => captureShot(browser, preview.url, shot, language)).catch((error: unknown) => {
        console.error(`Shot ${shot.name} failed in language ${language}:`, error);
        process.exitCode = 1;
      })
    )
  );
  await Promise.all(jobs);
  await browser.close();
  await preview.close();
  console.log(`Captured ${shots.length} states in ${OUTPUT_DIRECTORY}`);
}

async function captureShot(browser: Browser, baseURL: string, shot: Shot, language: Language) {
  const context = await browser.newContext({ baseURL, locale: language, deviceScaleFactor: 2 });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const shotContext = createShotContext(page, language);
  page.on("dialog", (dialog) => void dialog.accept());

  async function emulatePhone({ insets, ...size }: typeof REGULAR_PHONE) {
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(size);
  }

  async function saveVariant(variant: string) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    if (shot.scrollTo) {
      await page
        .getByText(shot.scrollTo(shotContext.t))
        .last()
        .evaluate((element) => {
          element.style.scrollMarginTop = "24px";
          element.scrollIntoView();
        });
    }
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${shot.name}.${language}.${variant}.png`),
    });
  }

  try {
    await emulatePhone(REGULAR_PHONE);
    await page.goto(createPreviewUrl(shot.route, { scenario: "demo", ...shot.options }));
    await page.getByRole("button").first().waitFor({ timeout: 120_000 });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    // A screen is blank until its query answers, which is slow in a browser at 16,500 words.
    await page.waitForTimeout(shot.options?.scenario === "fiveDigits" ? LARGE_DATA_DELAY_MS : 0);
    await shot.prepare?.(shotContext);
    for (const phone of [REGULAR_PHONE, SMALL_PHONE]) {
      await emulatePhone(phone);
      // react-native-web misses a color scheme change that arrives during a render.
      await page.waitForTimeout(SETTLE_DELAY_MS);
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await saveVariant(`${phone.width}.${colorScheme}`);
      }
    }
    await applyFontScale(page, LARGE_FONT_SCALE);
    await saveVariant(`${SMALL_PHONE.width}.large-text`);
  } finally {
    await context.close();
  }
}

function createShotContext(page: Page, language: Language): ShotContext {
  return {
    page,
    t: i18next.getFixedT(language),
    async tap(label, role = "button") {
      const labelled = page.locator(`[aria-label^=${JSON.stringify(label)}]`);
      await page.getByRole(role).and(labelled).first().click();
      await page.waitForTimeout(SETTLE_DELAY_MS);
    },
    enterText: (label, text) => page.getByRole("textbox", { name: label, exact: true }).fill(text),
  };
}

void captureScreenshots();
