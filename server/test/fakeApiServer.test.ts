import assert from "node:assert/strict";
import { test, type TestContext } from "node:test";

import { startFakeApiServer } from "@/dev/fake-api/server";
import { createApiClient } from "@/services/apiClient";

import { sendChat } from "./support/requests";

async function startFake(context: TestContext): Promise<string> {
  const { port, close } = await startFakeApiServer({ host: "127.0.0.1", port: 0 });
  context.after(close);
  return `http://127.0.0.1:${port}`;
}

test("the drop prefix closes the connection", async (context) => {
  const origin = await startFake(context);

  await assert.rejects(sendChat(createApiClient(`${origin}/drop`)), { reason: "network" });
});

test("a mode prefix affects only its own requests", async (context) => {
  const origin = await startFake(context);

  assert.equal(await sendChat(createApiClient(`${origin}/limit`)), "limit");
  assert.equal(await sendChat(createApiClient(origin)), 9);
});

test("a CORS preflight succeeds in a failing mode", async (context) => {
  const origin = await startFake(context);

  const response = await fetch(`${origin}/refuse/ai/chat`, { method: "OPTIONS" });

  assert.equal(response.status, 204);
  assert.equal(response.headers.get("access-control-allow-origin"), "*");
});
