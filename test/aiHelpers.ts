import { REQUEST_TIMEOUT_MS } from "@/api/common";
import type { FakeApiMode } from "@/dev/fake-api/modes";

import type { TestServices } from "./createTestServices";
import { advanceTimers, enterText, flushUpdates, pressControl } from "./renderApp";

/** The modes of the fake API that a screen reports as a failure. */
export const FAILURE_MODES: FakeApiMode[] = ["delay", "drop", "refuse", "malformed"];

export const OFFLINE_TEXT = "Needs internet";
export const UNCONFIGURED_TEXT = "Online features are unavailable in this version";
export const RATE_LIMITED_TEXT = "Too many requests, try again later";
export const CHAT_LIMIT_TEXT = "Daily limit reached, resets at midnight";
export const CHAT_INPUT_LABEL = "Write in English";

/** Waits until every running request has been answered or has timed out. */
export async function finishRequests() {
  await advanceTimers(REQUEST_TIMEOUT_MS);
  await flushUpdates();
}

/** Returns the requests that the fake API has received, as in `POST /ai/chat`. */
export function listRequests({ fakeApi }: TestServices): string[] {
  return fakeApi.requests.map(({ method, path }) => `${method} ${path}`);
}

export function getLastRequestBody({ fakeApi }: TestServices): unknown {
  return fakeApi.requests.at(-1)?.body;
}

export async function fillWord(english: string) {
  await enterText("English word", english);
  await pressControl("AI fill");
}

export async function sendMessage(text: string) {
  await enterText(CHAT_INPUT_LABEL, text);
  await pressControl("Send");
}

export async function checkSentence(sentence: string) {
  await enterText("Your sentence", sentence);
  await pressControl("Check");
}

export async function recordWord(durationMs = 1000) {
  await pressControl("Record");
  await advanceTimers(durationMs);
  await pressControl("Stop recording");
}
