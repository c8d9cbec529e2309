import { readFileSync } from "node:fs";
import path from "node:path";

import type { ChatRequest } from "@/api/chat";
import type { ApiClient } from "@/services/apiClient";

export const INSTALL_ID = "7b0f5d0e-3c1a-4f6b-9a52-0d4f1c2e8a11";
export const OTHER_INSTALL_ID = "c4a1e9b2-58d7-4e03-8f6c-2b9d7a0e5f34";

export const FILL_REQUEST = { installId: INSTALL_ID, word: "ambiguous" };
export const CHECK_REQUEST = {
  installId: INSTALL_ID,
  word: "borrow",
  sentence: "He borrowed me his pen.",
};
export const CHAT_REQUEST: ChatRequest = {
  installId: INSTALL_ID,
  scene: "cafe",
  text: "I would like a cappuccino.",
  knownWords: ["receipt"],
};

export function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, "..", "fixtures", fileName)));
}

export const RECORDING = readFixture("aac-brand-m4a.m4a");

/** Resolves to the remaining message count, or to "limit". */
export async function sendChat(client: ApiClient, overrides: Partial<ChatRequest> = {}) {
  const response = await client.sendChatMessage({ ...CHAT_REQUEST, ...overrides });
  return "limit" in response ? "limit" : response.remaining;
}

export async function exhaustChatLimit(client: ApiClient, overrides: Partial<ChatRequest> = {}) {
  await Promise.all(Array.from({ length: 10 }, () => sendChat(client, overrides)));
}

export function postJson(
  url: string,
  body: string,
  init: { headers?: object; signal?: AbortSignal } = {}
) {
  const headers = { "content-type": "application/json", ...init.headers };
  return fetch(url, { method: "POST", body, headers, signal: init.signal });
}
