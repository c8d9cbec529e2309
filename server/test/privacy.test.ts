import assert from "node:assert/strict";
import { test } from "node:test";

import { createCompletion } from "./support/mockModel";
import {
  CHECK_REQUEST,
  FILL_REQUEST,
  INSTALL_ID,
  postJson,
  RECORDING,
  sendChat,
} from "./support/requests";
import { startTestServer } from "./support/testServer";
import { waitUntil } from "./support/waitUntil";

const PRIVATE_TEXT = "secret";

/** Returns the log of `requestCount` requests, without the start-up line. */
async function readRequestLog(logLines: string[], requestCount: number): Promise<string> {
  await waitUntil(
    () => logLines.filter((line) => line.includes("Request completed")).length === requestCount
  );
  return logLines.filter((line) => !line.includes("Server listening")).join("");
}

test("the log holds no learner text or key, even when an error quotes them", async (context) => {
  const { baseUrl, client, model, logLines } = await startTestServer(context, {
    MODEL_API_KEY: `${PRIVATE_TEXT}-key`,
  });

  await sendChat(client, { text: PRIVATE_TEXT });
  await postJson(`${baseUrl}/ai/chat`, PRIVATE_TEXT);
  await assert.rejects(sendChat(client, { localDate: PRIVATE_TEXT }), { status: 400 });
  model.setResponder(() => createCompletion(PRIVATE_TEXT));
  await assert.rejects(sendChat(client), { status: 502 });
  model.setResponder((_request, reply) =>
    reply.code(401).send({ error: { message: `Incorrect API key: ${PRIVATE_TEXT}-key` } })
  );
  await assert.rejects(sendChat(client), { status: 502 });

  const log = await readRequestLog(logLines, 5);
  assert.match(log, /"status":401/);
  assert.doesNotMatch(log, new RegExp(PRIVATE_TEXT));
});

test("the log holds no address, install id or media id", async (context) => {
  const { client, logLines } = await startTestServer(context);

  const url = await client.uploadRecording(INSTALL_ID, RECORDING);
  await client.downloadRecording(url);
  await fetch(url, { method: "PUT" });
  await client.deleteRecording(url);
  await client.deleteRecording(url);

  assert.doesNotMatch(await readRequestLog(logLines, 4), /127\.0\.0\.1|[\da-f]{8}-[\da-f]{4}-4/);
});

test("the AI routes store only counters", async (context) => {
  const { client, database } = await startTestServer(context);

  await client.fillWord({ ...FILL_REQUEST, word: PRIVATE_TEXT });
  await client.checkSentence({ ...CHECK_REQUEST, sentence: PRIVATE_TEXT });
  await sendChat(client, { text: PRIVATE_TEXT });

  const [{ dump }] = await database.runQuery(
    "SELECT schema_to_xml('public', true, false, '') AS dump"
  );
  assert.match(dump, new RegExp(INSTALL_ID));
  assert.doesNotMatch(dump, new RegExp(PRIVATE_TEXT));
});
