import { expect } from "@playwright/test";

import { createPreviewUrl } from "@/dev/previewUrl";

import { answerCard, tapButton, test } from "./fixtures";

test("the dev menu loads the demo learner", async ({ page }) => {
  await page.goto("/");

  await tapButton(page, "Dev menu");
  await tapButton(page, "demo");

  await expect(page.getByText("24-day streak")).toBeVisible();
});

test("a reload does not apply the scenario of the URL again", async ({ page }) => {
  await page.goto(createPreviewUrl("/study", { scenario: "beginner" }));
  await answerCard(page, "Knew it");
  await expect(page.getByText("2 / 10")).toBeVisible();

  await page.reload();

  await expect(page.getByText("1 / 9")).toBeVisible();
});
