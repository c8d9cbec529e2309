import assert from "node:assert/strict";
import { test } from "node:test";

import type { ApiClient } from "@/services/apiClient";

import { createCompletion } from "./support/mockModel";
import {
  CHECK_REQUEST,
  FILL_REQUEST,
  INSTALL_ID,
  OTHER_INSTALL_ID,
  postJson,
  RECORDING,
  sendChat,
} from "./support/requests";
import { startTestServer } from "./support/testServer";
import { waitUntil } from "./support/waitUntil";

const LIMITED_REQUESTS: Record<string, (client: ApiClient) => Promise<unknown>> = {
  DAILY_FILL_LIMIT: (client) => client.fillWord(FILL_REQUEST),
  DAILY_CHECK_LIMIT: (client) => client.checkSentence(CHECK_REQUEST),
  DAILY_UPLOAD_LIMIT: (client) => client.uploadRecording(INSTALL_ID, RECORDING),
  ADDRESS_REQUESTS_PER_MINUTE: (client) => sendChat(client),
};

for (const [setting, sendRequest] of Object.entries(LIMITED_REQUESTS)) {
  test(`a request over ${setting} is rate-limited`, async (context) => {
    const { client } = await startTestServer(context, { [setting]: "1" });
    await sendRequest(client);

    await assert.rejects(sendRequest(client), { reason: "rateLimited" });
  });
}

test("ADDRESS_UPLOADS_PER_HOUR spans installs", async (context) => {
  const { client } = await startTestServer(context, { ADDRESS_UPLOADS_PER_HOUR: "1" });
  await client.uploadRecording(INSTALL_ID, RECORDING);

  await assert.rejects(client.uploadRecording(OTHER_INSTALL_ID, RECORDING), {
    reason: "rateLimited",
  });
});

test("an address over ADDRESS_UPLOADS_PER_HOUR can still download", async (context) => {
  const { client } = await startTestServer(context, { ADDRESS_UPLOADS_PER_HOUR: "1" });
  const url = await client.uploadRecording(INSTALL_ID, RECORDING);
  await assert.rejects(client.uploadRecording(INSTALL_ID, RECORDING), { reason: "rateLimited" });

  await assert.doesNotReject(client.downloadRecording(url));
});

test("an unknown route is rate-limited before its body is parsed", async (context) => {
  const { baseUrl } = await startTestServer(context, { ADDRESS_REQUESTS_PER_MINUTE: "1" });
  assert.equal((await fetch(`${baseUrl}/unknown`)).status, 404);

  assert.equal((await postJson(`${baseUrl}/unknown`, "not JSON")).status, 429);
});

test("a request to an unknown route is not logged", async (context) => {
  const { baseUrl, logLines } = await startTestServer(context);
  const startLineCount = logLines.length;

  await fetch(`${baseUrl}/unknown`);
  await fetch(`${baseUrl}/health`);
  await waitUntil(() => logLines.some((line) => line.includes("/health")));

  assert.equal(logLines.length, startLineCount + 1);
});

test("DAILY_MODEL_CALL_LIMIT spans installs and features", async (context) => {
  const { client } = await startTestServer(context, { DAILY_MODEL_CALL_LIMIT: "1" });
  await client.fillWord(FILL_REQUEST);

  await assert.rejects(sendChat(client, { installId: OTHER_INSTALL_ID }), {
    reason: "rateLimited",
  });
});

test("a message over DAILY_MODEL_CALL_LIMIT is refunded to the install", async (context) => {
  const { client, startServer } = await startTestServer(context, { DAILY_MODEL_CALL_LIMIT: "1" });
  await client.fillWord(FILL_REQUEST);
  await assert.rejects(sendChat(client), { reason: "rateLimited" });

  const raisedLimitServer = await startServer({ DAILY_MODEL_CALL_LIMIT: "2" });

  assert.equal(await sendChat(raisedLimitServer.client), 9);
});

test("a failed model call counts against DAILY_MODEL_CALL_LIMIT", async (context) => {
  const { client, model } = await startTestServer(context, { DAILY_MODEL_CALL_LIMIT: "1" });
  model.setResponder(() => createCompletion("not JSON"));
  await assert.rejects(sendChat(client), { status: 502 });

  await assert.rejects(sendChat(client), { reason: "rateLimited" });
});

test("an install over its limit does not use up DAILY_MODEL_CALL_LIMIT", async (context) => {
  const { client } = await startTestServer(context, {
    DAILY_FILL_LIMIT: "1",
    DAILY_MODEL_CALL_LIMIT: "2",
  });
  await client.fillWord(FILL_REQUEST);
  await assert.rejects(client.fillWord(FILL_REQUEST), { reason: "rateLimited" });

  assert.equal(await sendChat(client), 9);
});

test("uploads continue after DAILY_MODEL_CALL_LIMIT is reached", async (context) => {
  const { client } = await startTestServer(context, { DAILY_MODEL_CALL_LIMIT: "1" });
  await client.fillWord(FILL_REQUEST);

  await assert.doesNotReject(client.uploadRecording(INSTALL_ID, RECORDING));
});

async function fillFromAddress(baseUrl: string, address: string): Promise<number> {
  const headers = { "x-forwarded-for": address };
  return (await postJson(`${baseUrl}/ai/fill`, JSON.stringify(FILL_REQUEST), { headers })).status;
}

test("X-Forwarded-For is ignored by default", async (context) => {
  const { baseUrl } = await startTestServer(context, { ADDRESS_REQUESTS_PER_MINUTE: "1" });
  await fillFromAddress(baseUrl, "192.0.2.1");

  assert.equal(await fillFromAddress(baseUrl, "192.0.2.2"), 429);
});

test("each address behind a trusted proxy has its own limit", async (context) => {
  const { baseUrl } = await startTestServer(context, {
    ADDRESS_REQUESTS_PER_MINUTE: "1",
    TRUSTED_PROXIES: "10.0.0.0/8, 127.0.0.1",
    PUBLIC_URL: "https://relay.test",
  });
  await fillFromAddress(baseUrl, "192.0.2.1");

  assert.equal(await fillFromAddress(baseUrl, "192.0.2.2"), 200);
  assert.equal(await fillFromAddress(baseUrl, "192.0.2.1"), 429);
});

test("a JSON body over 32 KB is refused", async (context) => {
  const { baseUrl } = await startTestServer(context);
  const body = JSON.stringify({ ...FILL_REQUEST, padding: "a".repeat(32 * 1024) });

  assert.equal((await postJson(`${baseUrl}/ai/fill`, body)).status, 413);
});
