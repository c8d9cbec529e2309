import { test as base, expect, type Page } from "@playwright/test";

import { ANSWER_DELAY_MS } from "@/stores/sessionStore";

/** Accepts every dialog, and fails the test on any console error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("dialog", (dialog) => void dialog.accept());
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function revealCard(page: Page) {
  await tapButton(page, "Show meaning");
  await page.waitForTimeout(ANSWER_DELAY_MS);
}

export async function answerCard(page: Page, answer: "Knew it" | "Didn't know") {
  await revealCard(page);
  await tapButton(page, new RegExp(`^${answer}`));
}
