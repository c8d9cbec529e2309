import assert from "node:assert/strict";
import { describe, test, type TestContext } from "node:test";

import { MAX_RECORDING_BYTES } from "@/api/media";
import { startFakeApiServer } from "@/dev/fake-api/server";
import { type ApiClient, createApiClient } from "@/services/apiClient";

import {
  CHECK_REQUEST,
  exhaustChatLimit,
  FILL_REQUEST,
  INSTALL_ID,
  OTHER_INSTALL_ID,
  RECORDING,
  sendChat,
} from "./support/requests";
import { startTestServer } from "./support/testServer";

async function connectToFake(context: TestContext): Promise<ApiClient> {
  const { port, close } = await startFakeApiServer({ host: "127.0.0.1", port: 0 });
  context.after(close);
  return createApiClient(`http://127.0.0.1:${port}/normal`);
}

async function connectToRelay(context: TestContext): Promise<ApiClient> {
  return (await startTestServer(context)).client;
}

for (const [name, connect] of Object.entries({ fake: connectToFake, relay: connectToRelay })) {
  describe(`API contract of the ${name}`, () => {
    test("fill returns an entry for the word", async (context) => {
      const client = await connect(context);

      const entry = await client.fillWord(FILL_REQUEST);

      assert.match(entry.turkish, /belirsiz/);
      assert.match(entry.example, /ambiguous/);
      assert.equal(entry.partOfSpeech, "adjective");
    });

    test("fill refuses a word with digits", async (context) => {
      const client = await connect(context);

      await assert.rejects(client.fillWord({ ...FILL_REQUEST, word: "b4" }), { status: 400 });
    });

    test("check returns a verdict, a correction and an explanation", async (context) => {
      const client = await connect(context);

      const check = await client.checkSentence(CHECK_REQUEST);

      assert.equal(check.verdict, "incorrect");
      assert.equal(check.corrected, "He lent me his pen.");
      assert.match(check.explanation, /ödünç/i);
    });

    test("check refuses a sentence of 301 characters", async (context) => {
      const client = await connect(context);

      await assert.rejects(client.checkSentence({ ...CHECK_REQUEST, sentence: "a".repeat(301) }), {
        status: 400,
      });
    });

    test("chat counts down from 9 and then reports the limit", async (context) => {
      const client = await connect(context);

      const results = [];
      for (let index = 0; index < 11; index++) {
        results.push(await sendChat(client));
      }

      assert.deepEqual(results, [9, 8, 7, 6, 5, 4, 3, 2, 1, 0, "limit"]);
    });

    test("chat counts each install separately", async (context) => {
      const client = await connect(context);
      await exhaustChatLimit(client);

      assert.equal(await sendChat(client, { installId: OTHER_INSTALL_ID }), 9);
    });

    test("chat starts a new count on the next local date", async (context) => {
      const client = await connect(context);
      await exhaustChatLimit(client, { localDate: "2026-03-10" });

      assert.equal(await sendChat(client, { localDate: "2026-03-11" }), 9);
    });

    test("chat accepts the longest valid request", async (context) => {
      const client = await connect(context);
      const text = "…".repeat(500);

      const remaining = await sendChat(client, {
        text,
        history: Array.from({ length: 10 }, () => ({ role: "assistant", text })),
        knownWords: Array.from({ length: 50 }, () => "…".repeat(60)),
        level: "C2",
      });

      assert.equal(remaining, 9);
    });

    test("a refused chat message consumes nothing", async (context) => {
      const client = await connect(context);

      await assert.rejects(sendChat(client, { text: "a".repeat(501) }), { status: 400 });

      assert.equal(await sendChat(client), 9);
    });

    test("an uploaded recording downloads unchanged", async (context) => {
      const client = await connect(context);

      const url = await client.uploadRecording(INSTALL_ID, RECORDING);

      assert.deepEqual(await client.downloadRecording(url), RECORDING);
    });

    test("a deleted recording no longer downloads", async (context) => {
      const client = await connect(context);
      const url = await client.uploadRecording(INSTALL_ID, RECORDING);

      await client.deleteRecording(url);

      await assert.rejects(client.downloadRecording(url), { reason: "refused", status: 404 });
    });

    test("deleting a recording twice succeeds", async (context) => {
      const client = await connect(context);
      const url = await client.uploadRecording(INSTALL_ID, RECORDING);
      await client.deleteRecording(url);

      await assert.doesNotReject(client.deleteRecording(url));
    });

    test("an upload over 512 KB is refused", async (context) => {
      const client = await connect(context);
      const bytes = new Uint8Array(MAX_RECORDING_BYTES + 1);

      await assert.rejects(client.uploadRecording(INSTALL_ID, bytes), { status: 413 });
    });

    test("an upload without a valid install id is refused", async (context) => {
      const client = await connect(context);

      await assert.rejects(client.uploadRecording("phone-1", RECORDING), { status: 400 });
    });
  });
}
