import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");

/** Runs `expo export` into a directory that is deleted when the process exits, and returns it. */
export function exportProject(
  projectDirectory: string,
  exportArguments: string[],
  env: Record<string, string> = {}
): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "beskutu-export-"));
  process.on("exit", () => rmSync(outputDirectory, { recursive: true, force: true }));
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--output-dir",
      outputDirectory,
      ...exportArguments,
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
      stdio: ["ignore", "ignore", "inherit"],
    }
  );
  return outputDirectory;
}
