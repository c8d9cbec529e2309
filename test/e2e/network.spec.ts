import { expect } from "@playwright/test";

import { createPreviewUrl } from "@/dev/previewUrl";

import { answerCard, tapButton, test } from "./fixtures";

test("the offline features make no network request", async ({ page, baseURL }) => {
  const requestedOrigins = new Set();
  page.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  await page.goto(createPreviewUrl("/", { scenario: "demo" }));

  await tapButton(page, "Study");
  await answerCard(page, "Knew it");
  await tapButton(page, "End the session");
  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(page.getByText("Words per box")).toBeVisible();
  await page.getByRole("tab", { name: "Words" }).click();
  await tapButton(page, "Add a word");
  await page.getByLabel("English word").fill("resilient");
  await page.getByLabel("Turkish meaning").fill("dayanıklı");
  await tapButton(page, "Save");
  await tapButton(page, "Packs");
  await page.getByRole("switch", { name: /^A1/ }).click();
  await tapButton(page, "Back");
  await tapButton(page, "Settings");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await Promise.all([page.waitForEvent("download"), tapButton(page, "Export a backup")]);

  // The preview's own origin serves the bundle and the fonts, which a phone has installed.
  expect([...requestedOrigins]).toEqual([baseURL]);
});

test("AI fill reaches the fake API that `npm run dev` starts", async ({ page }) => {
  await page.goto(createPreviewUrl("/word/new", { scenario: "beginner" }));

  await page.getByLabel("English word").fill("ambiguous");
  await tapButton(page, "AI fill");

  await expect(page.getByLabel("Turkish meaning")).toHaveValue(/belirsiz/);
});
