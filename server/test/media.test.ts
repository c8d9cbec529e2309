import assert from "node:assert/strict";
import { test } from "node:test";

import { INSTALL_ID_HEADER, MAX_RECORDING_BYTES, RECORDING_CONTENT_TYPE } from "@/api/media";

import { isAacInMp4 } from "../audioFormat";
import { INSTALL_ID, readFixture, RECORDING } from "./support/requests";
import { startTestServer } from "./support/testServer";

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
