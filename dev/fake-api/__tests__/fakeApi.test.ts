import { REQUEST_TIMEOUT_MS } from "@/api/common";
import { createApiClient } from "@/services/apiClient";

import { createFakeApi } from "../fakeApi";

const installId = "7b0f5d0e-3c1a-4f6b-9a52-0d4f1c2e8a11";
const chatRequest = { installId, scene: "cafe" as const, text: "A tea, please.", knownWords: [] };

function createClient() {
  const fakeApi = createFakeApi();
  return { fakeApi, client: createApiClient("http://fake-api.test", fakeApi.fetch) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["drop", "network"],
  ["refuse", "refused"],
  ["rateLimit", "rateLimited"],
  ["malformed", "malformed"],
] as const)("the %s mode fails with the reason %s", async (mode, reason) => {
  const { fakeApi, client } = createClient();
  fakeApi.setMode(mode);

  await expect(client.sendChatMessage(chatRequest)).rejects.toMatchObject({ reason });
});

test("the delay mode times out and consumes no message", async () => {
  const { fakeApi, client } = createClient();
  fakeApi.setMode("delay");

  const failure = client.sendChatMessage(chatRequest).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS * 2);
  fakeApi.setMode("normal");

  expect(await failure).toMatchObject({ reason: "timeout" });
  expect(await client.sendChatMessage(chatRequest)).toMatchObject({ remaining: 9 });
});

test("the slow mode answers before the timeout", async () => {
  const { fakeApi, client } = createClient();
  fakeApi.setMode("slow");

  const response = client.sendChatMessage(chatRequest);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await response).toMatchObject({ remaining: 9 });
});

test("the limit mode reports the chat limit", async () => {
  const { fakeApi, client } = createClient();
  fakeApi.setMode("limit");

  expect(await client.sendChatMessage(chatRequest)).toEqual({ limit: true });
});

test("a recording stays available under another mode prefix", async () => {
  const fakeApi = createFakeApi();
  const normalClient = createApiClient("http://fake-api.test/normal", fakeApi.fetch);
  const limitClient = createApiClient("http://fake-api.test/limit", fakeApi.fetch);

  const url = await normalClient.uploadRecording(installId, Uint8Array.of(1, 2, 3));

  expect(await limitClient.downloadRecording(url)).toEqual(Uint8Array.of(1, 2, 3));
});

test.each([
  ["Can I borrow your pen?", "correct"],
  ["Can i borrow your pen?", "minorIssues"],
  ["He borrowed me his pen.", "incorrect"],
])("the sentence %p gets the verdict %s", async (sentence, verdict) => {
  const { client } = createClient();

  const response = await client.checkSentence({ installId, word: "borrow", sentence });

  expect(response.verdict).toBe(verdict);
});

test("requests lists the body of each request", async () => {
  const { fakeApi, client } = createClient();

  await client.sendChatMessage(chatRequest);

  expect(fakeApi.requests).toMatchObject([{ path: "/ai/chat", body: chatRequest }]);
});
