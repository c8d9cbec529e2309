import assert from "node:assert/strict";
import { test } from "node:test";

import { Client } from "pg";

import { parseConfig, serverConfigSchema } from "../config";
import { spawnScript } from "./support/childProcess";
import { CHAT_REQUEST, INSTALL_ID, postJson, RECORDING, sendChat } from "./support/requests";
import { startEnvironment, startTestServer } from "./support/testServer";
import { waitUntil } from "./support/waitUntil";

test("the server exits and names each missing setting", async () => {
  const serverProcess = spawnScript("main.ts", { MODEL_NAME: "mock-model", MODEL_API_KEY: "" });

  assert.equal(await serverProcess.exitCode, 1);
  assert.equal(
    serverProcess.getOutput(),
    "MODEL_BASE_URL is missing\nMODEL_API_KEY is missing\nDATABASE_URL is missing\n"
  );
});

for (const [name, value] of Object.entries({
  TRUSTED_PROXIES: "true",
  MODEL_TIMEOUT_MS: "15000",
  DAILY_FILL_LIMIT: "0",
})) {
  test(`${name}=${value} is invalid`, () => {
    assert.throws(
      () => parseConfig(serverConfigSchema, { [name]: value }),
      new RegExp(`${name} is invalid`)
    );
  });
}

test("the server exits and names DATABASE_URL when PostgreSQL refuses it", async (context) => {
  const { database, spawnServer } = await startEnvironment(context);
  await database.goOffline();

  await assert.rejects(spawnServer(), /PostgreSQL database at DATABASE_URL/);
});

test("SIGTERM lets a request in progress finish before the process exits", async (context) => {
  const { model, spawnServer } = await startEnvironment(context);
  const { baseUrl, serverProcess } = await spawnServer();
  const arrival = model.holdNextRequest();
  const pendingResponse = postJson(`${baseUrl}/ai/chat`, JSON.stringify(CHAT_REQUEST));
  const answerRequest = await arrival;

  const exitCode = serverProcess.stop("SIGTERM");
  await waitUntil(() => serverProcess.getOutput().includes("Shutting down"));
  answerRequest();

  const response = await pendingResponse;
  assert.equal(response.status, 200);
  assert.equal(response.headers.get("connection"), "close");
  assert.equal(await exitCode, 0);
});

test("the health route reports whether PostgreSQL is reachable", async (context) => {
  const { baseUrl, database } = await startTestServer(context);
  assert.equal((await fetch(`${baseUrl}/health`)).status, 200);

  await database.goOffline();

  assert.equal((await fetch(`${baseUrl}/health`)).status, 503);
});

test("the server survives the loss of its database connections", async (context) => {
  const { database, spawnServer } = await startEnvironment(context);
  const { client } = await spawnServer();
  await sendChat(client);

  await database.goOffline();
  await assert.rejects(sendChat(client), { status: 500 });
  await database.goOnline();

  assert.equal(await sendChat(client), 8);
});

test("the server survives the loss of a connection within a transaction", async (context) => {
  const { database, spawnServer } = await startEnvironment(context);
  const { client } = await spawnServer();
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  await lockHolder.query("BEGIN; LOCK TABLE recordings");

  const uploadFailure = assert.rejects(client.uploadRecording(INSTALL_ID, RECORDING), {
    status: 500,
  });
  await waitUntil(async () => {
    const blockedBackends = await database.runQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`
    );
    return blockedBackends.length > 0;
  });
  await lockHolder.end();
  await uploadFailure;

  await assert.doesNotReject(client.uploadRecording(INSTALL_ID, RECORDING));
});
