import assert from "node:assert/strict";
import { mock, test } from "node:test";

import { REQUEST_TIMEOUT_MS } from "@/api/common";
import { createApiClient } from "@/services/apiClient";

import { FILL_REQUEST, INSTALL_ID, RECORDING } from "./support/requests";

const BASE_URL = "https://relay.test";
const MEDIA_ID = "0e6f3b1c-9d24-4a87-b5c0-6a1d8e2f7c93";
const MINIMAL_ENTRY = {
  turkish: "belirsiz",
  synonyms: [],
  antonyms: [],
  example: "",
  partOfSpeech: null,
};

function createClient(response: Response) {
  const fetchMock = mock.fn<typeof fetch>(async () => response);
  return { client: createApiClient(BASE_URL, fetchMock), fetchMock };
}

test("a fill reply needs no exampleTurkish", async () => {
  const { client } = createClient(Response.json(MINIMAL_ENTRY));

  assert.deepEqual(await client.fillWord(FILL_REQUEST), { ...MINIMAL_ENTRY, exampleTurkish: "" });
});

test("a fill reply beyond the limits of typed input is malformed", async () => {
  const { client } = createClient(Response.json({ ...MINIMAL_ENTRY, turkish: "a".repeat(121) }));

  await assert.rejects(client.fillWord(FILL_REQUEST), { reason: "malformed" });
});

test("a response body that never ends times out", async (context) => {
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const { client, fetchMock } = createClient(new Response(new ReadableStream()));

  const response = client.fillWord(FILL_REQUEST);
  await new Promise(setImmediate);
  context.mock.timers.tick(REQUEST_TIMEOUT_MS);

  await assert.rejects(response, { reason: "timeout" });
  assert.equal(fetchMock.mock.calls[0]?.arguments[1]?.signal?.aborted, true);
});

for (const url of [
  `https://other.test/media/${MEDIA_ID}`,
  `https://relay.test.other.test/media/${MEDIA_ID}`,
  `http://relay.test/media/${MEDIA_ID}`,
  `${BASE_URL}/media/../health`,
  "not a url",
]) {
  test(`download and delete send no request for ${url}`, async () => {
    const { client, fetchMock } = createClient(new Response());

    await assert.rejects(client.downloadRecording(url), { reason: "refused" });
    await assert.rejects(client.deleteRecording(url), { reason: "refused" });

    assert.equal(fetchMock.mock.callCount(), 0);
  });
}

test("an upload that returns another server's URL is malformed", async () => {
  const { client } = createClient(Response.json({ url: `https://other.test/media/${MEDIA_ID}` }));

  await assert.rejects(client.uploadRecording(INSTALL_ID, RECORDING), { reason: "malformed" });
});

for (const method of ["downloadRecording", "deleteRecording"] as const) {
  test(`${method} does not take a captive portal's page for success`, async () => {
    const { client } = createClient(new Response("<html>Sign in</html>"));

    await assert.rejects(client[method](`${BASE_URL}/media/${MEDIA_ID}`), { reason: "malformed" });
  });
}
