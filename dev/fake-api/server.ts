import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import { createFakeApi, type FakeApi } from "./fakeApi";

const CORS_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-allow-methods": "GET, POST, DELETE",
  "access-control-allow-headers": "*",
};

export interface FakeApiServer {
  port: number;
  close: () => Promise<void>;
}

/** Serves the fake API. The base URL `http://<host>:<port>/<mode>` selects a mode. */
export async function startFakeApiServer(address: {
  port: number;
  host: string;
}): Promise<FakeApiServer> {
  const fakeApi = createFakeApi();
  const server = createServer((request, response) => {
    // A rejected fetch is a network failure, which over HTTP is a closed connection.
    forwardRequest(fakeApi, request, response).catch(() => response.destroy());
  });
  await once(server.listen(address), "listening");

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

async function forwardRequest(
  fakeApi: FakeApi,
  request: IncomingMessage,
  response: ServerResponse
) {
  if (request.method === "OPTIONS") {
    response.writeHead(204, CORS_HEADERS).end();
    return;
  }
  const controller = new AbortController();
  response.on("close", () => controller.abort());

  const fakeResponse = await fakeApi.fetch(`http://${request.headers.host}${request.url}`, {
    method: request.method,
    headers: Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
    body: request.method === "POST" ? new Uint8Array(await buffer(request)) : null,
    signal: controller.signal,
  });
  response
    .writeHead(fakeResponse.status, {
      ...CORS_HEADERS,
      ...Object.fromEntries(fakeResponse.headers),
    })
    .end(Buffer.from(await fakeResponse.arrayBuffer()));
}
