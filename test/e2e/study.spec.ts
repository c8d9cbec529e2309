import { expect } from "@playwright/test";

import { createPreviewUrl } from "@/dev/previewUrl";

import { answerCard, revealCard, tapButton, test } from "./fixtures";

test("a new learner studies ten words and finds them due the next day", async ({ page }) => {
  await page.goto(createPreviewUrl("/"));
  await tapButton(page, "Get started");
  await page.getByRole("checkbox", { name: /^A1/ }).click();
  await tapButton(page, "Continue");
  await tapButton(page, "Not now");
  await expect(page.getByLabel("10 new words")).toBeVisible();

  await tapButton(page, "Study");
  await answerCard(page, "Didn't know");
  for (let count = 0; count < 10; count += 1) {
    await answerCard(page, "Knew it");
  }
  await expect(page.getByLabel("9 correct")).toBeVisible();
  await tapButton(page, "Done");
  await expect(page.getByText("Done for today")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Next: 10 words tomorrow")).toBeVisible();

  await page.goto(createPreviewUrl("/", { dayOffset: 1 }));
  await expect(page.getByLabel("10 due for review")).toBeVisible();
  await expect(page.getByText("1-day streak")).toBeVisible();
});

test("dragging a revealed card to the left records it as forgotten", async ({ page }) => {
  await page.goto(createPreviewUrl("/study", { scenario: "beginner" }));
  await revealCard(page);

  await page.mouse.move(300, 600);
  await page.mouse.down();
  await page.mouse.move(100, 600, { steps: 10 });
  await page.mouse.up();

  // The retry makes the session one card longer.
  await expect(page.getByText("2 / 11")).toBeVisible();
});
