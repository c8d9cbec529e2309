import { expect } from "@playwright/test";

import { createPreviewUrl } from "@/dev/previewUrl";

import { tapButton, test } from "./fixtures";

test("an exported file restores the learner on a fresh install", async ({ page }) => {
  await page.goto(createPreviewUrl("/", { scenario: "demo" }));
  const boxLabel = await page.getByLabel(/^Box 5: /).getAttribute("aria-label");
  await tapButton(page, "Settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, "Export a backup"),
  ]);

  await page.goto(createPreviewUrl("/", { scenario: "freshInstall" }));
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, "Restore from a backup"),
  ]);
  await fileChooser.setFiles(await download.path());

  await expect(page.getByLabel(/^Box 5: /)).toHaveAttribute("aria-label", boxLabel);
});
