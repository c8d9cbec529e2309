import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { waitUntil } from "./waitUntil";

const SERVER_DIRECTORY = path.join(__dirname, "..", "..");
const LISTENING_PATTERN = /listening at (http:\/\/[\d.:]+)/;
const MAX_OUTPUT_LENGTH = 100_000;

/** Runs `script`, a path within the server directory, with `settings` as its whole environment. */
export function spawnScript(script: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", script], {
    cwd: SERVER_DIRECTORY,
    env: settings,
  });
  const exitCode = once(child, "close").then(([code]) => code as number | null);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk: Buffer) => {
      if (output.length < MAX_OUTPUT_LENGTH) {
        output += chunk.toString();
      }
    });
  }

  return {
    exitCode,
    getOutput: () => output,
    /** Resolves to the origin that the script listens on. */
    async waitForOrigin(): Promise<string> {
      await waitUntil(() => LISTENING_PATTERN.test(output) || child.exitCode !== null);
      const origin = LISTENING_PATTERN.exec(output)?.[1];
      if (origin === undefined) {
        throw new Error(`${script} exited before listening:\n${output}`);
      }
      return origin;
    },
    stop(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      return exitCode;
    },
  };
}
