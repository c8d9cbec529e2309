import type { TestContext } from "node:test";

import { createApiClient } from "@/services/apiClient";

import { createApp } from "../../app";
import { parseConfig, serverConfigSchema } from "../../config";
import { spawnScript } from "./childProcess";
import { startMockModel } from "./mockModel";
import { createTestDatabase } from "./testDatabase";

type Settings = Record<string, string>;

/** Starts a database and a mock model. Everything started from the result stops with the test. */
export async function startEnvironment(context: TestContext) {
  const database = await createTestDatabase();
  const model = await startMockModel();
  const baseSettings = { ...model.settings, DATABASE_URL: database.url, PORT: "0" };
  const cleanups: (() => Promise<unknown>)[] = [database.drop, model.close];
  context.after(async () => {
    for (const cleanup of cleanups.toReversed()) {
      await cleanup();
    }
  });

  return {
    database,
    model,
    /** Starts the relay in this process. Its clock reads 10 March 2026, 12:00 in Istanbul. */
    startServer: async (settings: Settings = {}) => {
      const clock = { time: new Date("2026-03-10T12:00:00+03:00") };
      const logLines: string[] = [];
      const app = await createApp(
        parseConfig(serverConfigSchema, { ...baseSettings, ...settings }),
        {
          getTime: () => clock.time,
          logStream: { write: (line) => logLines.push(line) },
        }
      );
      cleanups.push(() => {
        app.server.closeAllConnections();
        return app.close();
      });
      const baseUrl = await app.listen({ host: "127.0.0.1", port: 0 });
      return { baseUrl, client: createApiClient(baseUrl), clock, logLines };
    },
    /** Starts the relay as its own process, as `npm start` does. */
    spawnServer: async () => {
      const serverProcess = spawnScript("main.ts", baseSettings);
      cleanups.push(() => serverProcess.stop());
      const baseUrl = await serverProcess.waitForOrigin();
      return { baseUrl, client: createApiClient(baseUrl), serverProcess };
    },
  };
}

export async function startTestServer(context: TestContext, settings?: Settings) {
  const environment = await startEnvironment(context);
  return { ...environment, ...(await environment.startServer(settings)) };
}
