import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { startFakeApiServer } from "@/dev/fake-api/server";

import { exportProject, ROOT_DIRECTORY } from "./expoExport";

const HOST = "127.0.0.1";
// Constant, because Metro caches the value that it inlines.
const FAKE_API_PORT = 8789;

export type Preview = { url: string; close: () => Promise<void> };

/**
 * Exports the dev entry point in production mode and serves it with the fake API. With
 * `PREVIEW_URL` set, uses that running preview instead.
 */
export async function startPreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, close: async () => {} };
  }
  const directory = exportProject(path.join(ROOT_DIRECTORY, "dev"), ["--platform", "web"], {
    EXPO_PUBLIC_FAKE_API_PORT: String(FAKE_API_PORT),
  });
  const fakeApi = await startFakeApiServer({ port: FAKE_API_PORT, host: HOST });
  const server = createServer(sirv(directory, { single: true, dotfiles: true }));
  await once(server.listen(0, HOST), "listening");
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await fakeApi.close();
    },
  };
}
