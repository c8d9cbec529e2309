import { REQUEST_TIMEOUT_MS } from "@/api/common";

import { FAKE_API_MODES, type FakeApiMode } from "./modes";
import { createErrorResponse, createRouter, type FakeRequest } from "./router";

const SLOW_DELAY_MS = 3000;
const PAST_TIMEOUT_DELAY_MS = REQUEST_TIMEOUT_MS + 5000;

export interface FakeApi {
  /** Answers requests to any origin, without a socket. */
  fetch: typeof fetch;
  /** Sets the mode of the requests whose path has no `/<mode>` prefix. */
  setMode: (mode: FakeApiMode) => void;
  /** Every request received, oldest first. */
  requests: FakeRequest[];
}

export function createFakeApi(): FakeApi {
  const routeRequest = createRouter();
  const requests: FakeRequest[] = [];
  let defaultMode: FakeApiMode = "normal";

  async function respond(request: FakeRequest, signal: AbortSignal): Promise<Response> {
    switch (request.mode) {
      case "normal":
      case "limit":
        return routeRequest(request);
      case "slow":
        await waitForDelay(SLOW_DELAY_MS, signal);
        return routeRequest(request);
      case "delay":
        await waitForDelay(PAST_TIMEOUT_DELAY_MS, signal);
        return routeRequest(request);
      case "drop":
        throw new TypeError("The fake API dropped the connection");
      case "refuse":
        return createErrorResponse(503, "The fake API refuses every request");
      case "rateLimit":
        return createErrorResponse(429, "The fake API rate-limits every request");
      case "malformed":
        return new Response('{"reply": "Trunc', {
          headers: { "content-type": "application/json" },
        });
    }
  }

  return {
    async fetch(input, init) {
      const httpRequest = new Request(input, init);
      const request = await readRequest(httpRequest, defaultMode);
      requests.push(request);
      return respond(request, init?.signal ?? httpRequest.signal);
    },
    setMode(mode) {
      defaultMode = mode;
    },
    requests,
  };
}

async function readRequest(request: Request, defaultMode: FakeApiMode): Promise<FakeRequest> {
  const { origin, pathname } = new URL(request.url);
  const prefixMode = FAKE_API_MODES.find((mode) => pathname.startsWith(`/${mode}/`));
  const isJson = request.headers.get("content-type")?.startsWith("application/json");
  return {
    mode: prefixMode ?? defaultMode,
    method: request.method,
    origin,
    path: prefixMode ? pathname.slice(`/${prefixMode}`.length) : pathname,
    headers: request.headers,
    body: isJson
      ? await request.json().catch(() => null)
      : new Uint8Array(await request.arrayBuffer()),
  };
}

/** Rejects when `signal` aborts, so that an abandoned request changes no state. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    function cancelDelay() {
      clearTimeout(timer);
      reject(new Error("The request was aborted"));
    }
    if (signal.aborted) {
      cancelDelay();
    }
    signal.addEventListener("abort", cancelDelay);
  });
}
