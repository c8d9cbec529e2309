import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { exportProject, ROOT_DIRECTORY } from "./expoExport";

const PLATFORMS = ["ios", "android"] as const;
const TOOLING_PATTERN = /^\/?(dev|test|scripts|server)\//;

type ExportMetadata = {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
};

/** Exports the phone entry point for both platforms, prints the sizes, and rejects any tooling. */
function checkBundles() {
  const directory = exportProject(ROOT_DIRECTORY, [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    // The Hermes compiler for Linux is an x64 binary.
    ...(process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : []),
  ]);
  const readJson = (file: string) => JSON.parse(readFileSync(path.join(directory, file), "utf8"));
  const formatSize = (files: string[]) => {
    const byteCount = files.reduce(
      (total, file) => total + statSync(path.join(directory, file)).size,
      0
    );
    return `${(byteCount / 1e6).toFixed(2)} MB`;
  };

  const { fileMetadata }: ExportMetadata = readJson("metadata.json");
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources }: { sources: string[] } = readJson(`${bundle}.map`);
    assert(sources.includes("/App.tsx"), `The ${platform} source map does not list /App.tsx`);
    assert.deepEqual(
      sources.filter((source) => TOOLING_PATTERN.test(source)),
      [],
      `The ${platform} bundle contains development code`
    );
    const assetSize = formatSize([...new Set(assets.map((asset) => asset.path))]);
    console.log(
      `${platform}: bundle ${formatSize([bundle])}, assets ${assetSize}, no development code`
    );
  }
}

checkBundles();
