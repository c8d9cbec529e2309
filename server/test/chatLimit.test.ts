import assert from "node:assert/strict";
import { test } from "node:test";

import { createCompletion, type ModelResponder, respondWithValidOutput } from "./support/mockModel";
import { CHAT_REQUEST, exhaustChatLimit, postJson, sendChat } from "./support/requests";
import { startEnvironment, startTestServer } from "./support/testServer";
import { waitUntil } from "./support/waitUntil";

test("100 simultaneous messages across two instances yield exactly 10 replies", async (context) => {
  const { model, spawnServer } = await startEnvironment(context);
  const instances = await Promise.all([spawnServer(), spawnServer()]);
  const modelRequests = model.recordRequests();

  const results = await Promise.all(
    instances.flatMap(({ client }) => Array.from({ length: 50 }, () => sendChat(client)))
  );

  const remainingCounts = results.filter((result) => result !== "limit");
  assert.deepEqual(
    remainingCounts.toSorted((left, right) => left - right),
    [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]
  );
  assert.equal(modelRequests.length, 10);
});

const MODEL_FAILURES: Record<string, ModelResponder> = {
  "a model error": (_request, reply) => reply.code(500).send({ error: { message: "Overloaded" } }),
  "a model rate limit": (_request, reply) =>
    reply.code(429).send({ error: { message: "Slow down" } }),
  "truncated JSON": () => createCompletion('{"reply": "Of cou'),
  "an overlong reply": () => createCompletion(JSON.stringify({ reply: "a".repeat(501) })),
  "a refusal without content": () => createCompletion(null),
  "a response that is not a completion": () => "<html></html>",
};

for (const [failure, responder] of Object.entries(MODEL_FAILURES)) {
  test(`${failure} consumes no message`, async (context) => {
    const { client, model } = await startTestServer(context);
    model.setResponder(responder);

    await assert.rejects(sendChat(client), { status: 502 });

    model.setResponder(respondWithValidOutput);
    assert.equal(await sendChat(client), 9);
  });
}

const MODEL_STALLS: Record<string, ModelResponder> = {
  "before its headers": () => new Promise(() => {}),
  "within its body": (_request, reply) => {
    reply.hijack().raw.writeHead(200, { "content-type": "application/json" }).write("{");
  },
};

for (const [position, responder] of Object.entries(MODEL_STALLS)) {
  test(`a model that stalls ${position} times out and consumes no message`, async (context) => {
    const { client, model, database } = await startTestServer(context, { MODEL_TIMEOUT_MS: "300" });
    model.setResponder(responder);

    await assert.rejects(sendChat(client), { status: 504 });

    assert.deepEqual(await database.runQuery("SELECT used_count FROM install_counters"), [
      { used_count: 0 },
    ]);
  });
}

test("a client that disconnects consumes no message", async (context) => {
  const { baseUrl, client, model, logLines } = await startTestServer(context);
  const controller = new AbortController();
  const arrival = model.holdNextRequest();
  const response = postJson(`${baseUrl}/ai/chat`, JSON.stringify(CHAT_REQUEST), {
    signal: controller.signal,
  });
  await arrival;

  controller.abort();
  await assert.rejects(response, { name: "AbortError" });
  await waitUntil(() => logLines.some((line) => line.includes("The client disconnected")));

  assert.equal(await sendChat(client), 9);
});

test("the count resets at midnight in Istanbul", async (context) => {
  const { client, clock } = await startTestServer(context);
  clock.time = new Date("2026-03-10T23:59:00+03:00");
  await exhaustChatLimit(client);

  clock.time = new Date("2026-03-11T00:00:00+03:00");

  assert.equal(await sendChat(client), 9);
});

for (const [nearDate, farDate] of [
  ["2026-03-11", "2030-01-01"],
  ["2026-03-09", "2020-01-01"],
]) {
  test(`the local date ${farDate} counts against ${nearDate}`, async (context) => {
    const { client } = await startTestServer(context);
    await exhaustChatLimit(client, { localDate: nearDate });

    assert.equal(await sendChat(client, { localDate: farDate }), "limit");
  });
}

test("messages sent under tomorrow's date still count tomorrow", async (context) => {
  const { client, clock } = await startTestServer(context);
  await exhaustChatLimit(client, { localDate: "2026-03-11" });

  clock.time = new Date("2026-03-11T12:00:00+03:00");

  assert.equal(await sendChat(client), "limit");
});

test("starting deletes the counters older than two days", async (context) => {
  const { client, clock, database, startServer } = await startTestServer(context);
  for (const date of ["2026-03-07", "2026-03-08"]) {
    clock.time = new Date(`${date}T12:00:00+03:00`);
    await sendChat(client);
  }

  await startServer();

  const rows = await database.runQuery(
    "SELECT date::text FROM install_counters UNION ALL SELECT date::text FROM model_call_counters"
  );
  assert.deepEqual(rows, [{ date: "2026-03-08" }, { date: "2026-03-08" }]);
});
