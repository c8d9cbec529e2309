import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";

import { Client } from "pg";

import { INSTALL_ID_HEADER, MAX_RECORDING_BYTES, RECORDING_CONTENT_TYPE } from "@/api/media";

import { isAacInMp4 } from "../audioFormat";
import { INSTALL_ID, readFixture, RECORDING } from "./support/requests";
import { startTestServer } from "./support/testServer";
import { waitUntil } from "./support/waitUntil";

/** Pads the recording with an MP4 "free" box to exactly `MAX_RECORDING_BYTES`. */
function createLargestRecording(): Uint8Array {
  const padding = Buffer.alloc(MAX_RECORDING_BYTES - RECORDING.length);
  padding.writeUInt32BE(padding.length);
  padding.write("free", 4);
  return Buffer.concat([RECORDING, padding]);
}

function postRecording(baseUrl: string, contentType: string): Promise<Response> {
  const headers = { "content-type": contentType, [INSTALL_ID_HEADER]: INSTALL_ID };
  return fetch(`${baseUrl}/media`, { method: "POST", headers, body: RECORDING });
}

for (const fileName of ["aac-brand-m4a.m4a", "aac-brand-mp42.m4a"]) {
  test(`${fileName} is AAC in MP4`, async () => {
    assert.equal(await isAacInMp4(readFixture(fileName)), true);
  });
}

const OTHER_FILES = {
  "Apple Lossless in MP4": readFixture("alac.m4a"),
  "AAC without a container": readFixture("adts.aac"),
  "a video with AAC sound": readFixture("video.mp4"),
  "a truncated recording": RECORDING.subarray(0, RECORDING.length / 2),
  "an empty file": new Uint8Array(),
};

for (const [description, bytes] of Object.entries(OTHER_FILES)) {
  test(`${description} is not AAC in MP4`, async () => {
    assert.equal(await isAacInMp4(bytes), false);
  });
}

test("an upload that is not audio is refused", async (context) => {
  const { client } = await startTestServer(context);

  await assert.rejects(client.uploadRecording(INSTALL_ID, Buffer.from("<html></html>")), {
    status: 415,
  });
});

test("an upload with another content type is refused", async (context) => {
  const { baseUrl } = await startTestServer(context);

  assert.equal((await postRecording(baseUrl, "text/plain")).status, 415);
});

test("a recording's URL starts with PUBLIC_URL", async (context) => {
  const { baseUrl } = await startTestServer(context, { PUBLIC_URL: "https://relay.test/api/" });

  const response = await postRecording(baseUrl, RECORDING_CONTENT_TYPE);

  assert.match(await response.text(), /"https:\/\/relay\.test\/api\/media\/[\da-f-]{36}"/);
});

test("simultaneous uploads to two instances stop exactly at the storage limit", async (context) => {
  const settings = { MEDIA_STORAGE_LIMIT_MB: "1" };
  const firstServer = await startTestServer(context, settings);
  const secondServer = await firstServer.startServer(settings);
  const recording = createLargestRecording();

  const results = await Promise.all(
    [firstServer, secondServer].flatMap(({ client }) =>
      Array.from({ length: 8 }, () =>
        client.uploadRecording(INSTALL_ID, recording).then(
          () => "stored",
          (error) => error.reason
        )
      )
    )
  );

  assert.equal(results.filter((result) => result === "stored").length, 2);
  assert.equal(results.filter((result) => result === "rateLimited").length, 14);
});

test("deleting a recording frees its storage", async (context) => {
  const { client } = await startTestServer(context, { MEDIA_STORAGE_LIMIT_MB: "1" });
  const recording = createLargestRecording();
  await client.uploadRecording(INSTALL_ID, recording);

  await client.deleteRecording(await client.uploadRecording(INSTALL_ID, recording));

  await assert.doesNotReject(client.uploadRecording(INSTALL_ID, recording));
});

test("an upload whose client disconnects is deleted and refunded", async (context) => {
  const { baseUrl, database, logLines } = await startTestServer(context);
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  await lockHolder.query("BEGIN; LOCK TABLE recordings");
  const headers = { "content-type": RECORDING_CONTENT_TYPE, [INSTALL_ID_HEADER]: INSTALL_ID };
  const upload = http.request(`${baseUrl}/media`, { method: "POST", headers }).end(RECORDING);
  await waitUntil(async () => (await database.runQuery("SELECT FROM install_counters")).length > 0);

  // The error follows the server's half of the close, so the server has seen the disconnect.
  upload.socket?.end();
  await once(upload, "error");
  await lockHolder.end();
  await waitUntil(() => logLines.some((line) => line.includes("The client disconnected")));

  assert.deepEqual(await database.runQuery("SELECT id FROM recordings"), []);
  assert.deepEqual(await database.runQuery("SELECT used_count FROM install_counters"), [
    { used_count: 0 },
  ]);
});
