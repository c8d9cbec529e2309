import { spawn } from "node:child_process";
import { once } from "node:events";

import { startFakeApiServer } from "./fake-api/server";
import { FAKE_API_PORT } from "./ports";

async function startDevelopment() {
  // A phone on the same network must reach the fake API, as it reaches Metro.
  const fakeApi = await startFakeApiServer({ port: FAKE_API_PORT, host: "0.0.0.0" });
  console.log(`The fake API listens on port ${fakeApi.port}.`);

  const expoArguments = ["start", __dirname, ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
  });
  process.on("SIGTERM", () => expo.kill());

  await once(expo, "exit");
  await fakeApi.close();
  process.exitCode = expo.exitCode ?? 0;
}

void startDevelopment();
