import assert from "node:assert/strict";
import { test } from "node:test";

import { parseConfig, serverConfigSchema } from "../config";

const LOCAL_SETTINGS = {
  DATABASE_URL: "postgres://localhost/beskutu",
  MODEL_BASE_URL: "http://localhost/v1",
  MODEL_API_KEY: "mock-api-key",
  MODEL_NAME: "mock-model",
  PORT: "3000",
};

for (const [name, value] of [
  ["TRUSTED_PROXIES", "127.0.0.1"],
  ["HOST", "0.0.0.0"],
  ["HOST", "::"],
  ["HOST", "127.relay.test"],
]) {
  test(`${name}=${value} requires PUBLIC_URL`, () => {
    assert.throws(
      () => parseConfig(serverConfigSchema, { ...LOCAL_SETTINGS, [name]: value }),
      /PUBLIC_URL is missing: required when TRUSTED_PROXIES is set or HOST is not a loopback/
    );
  });
}

for (const host of [undefined, "localhost", "127.0.0.2", "::1"]) {
  test(`HOST=${host ?? ""} does not require PUBLIC_URL`, () => {
    assert.doesNotThrow(() => parseConfig(serverConfigSchema, { ...LOCAL_SETTINGS, HOST: host }));
  });
}
