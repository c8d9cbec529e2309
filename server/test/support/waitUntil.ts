import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 3000;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await condition()) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was still false after ${MAX_POLL_COUNT} polls`);
}
