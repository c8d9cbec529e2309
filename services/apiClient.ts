import type { z } from "zod";

import { type ChatRequest, type ChatResponse, chatResponseSchema } from "@/api/chat";
import { type CheckRequest, type CheckResponse, checkResponseSchema } from "@/api/check";
import { API_PATHS, REQUEST_TIMEOUT_MS } from "@/api/common";
import { type FillRequest, type FillResponse, fillResponseSchema } from "@/api/fill";
import {
  INSTALL_ID_HEADER,
  mediaIdSchema,
  RECORDING_CONTENT_TYPE,
  uploadResponseSchema,
} from "@/api/media";

import { ApiError } from "./apiErrors";

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  fillWord(request: FillRequest): Promise<FillResponse>;
  checkSentence(request: CheckRequest): Promise<CheckResponse>;
  sendChatMessage(request: ChatRequest): Promise<ChatResponse>;
  /** Resolves to the URL of the stored recording. */
  uploadRecording(installId: string, bytes: Uint8Array): Promise<string>;
  downloadRecording(url: string): Promise<Uint8Array>;
  /** Also resolves when the recording no longer exists. */
  deleteRecording(url: string): Promise<void>;
}

interface BufferedResponse {
  status: number;
  contentType: string | null;
  body: Uint8Array;
}

const MEDIA_PATH_PATTERN = new RegExp(`${API_PATHS.media}/([^/]+)$`);

/** For an action whose control is disabled in a build without a server. */
export function requireApi(api: ApiClient | null): ApiClient {
  if (!api) {
    throw new Error("api is null: this build has no EXPO_PUBLIC_API_URL");
  }
  return api;
}

export function createApiClient(baseUrl: string, fetchResponse: typeof fetch = fetch): ApiClient {
  const rootUrl = baseUrl.replace(/\/+$/, "");

  async function bufferResponse(path: string, init: RequestInit): Promise<BufferedResponse> {
    try {
      const response = await fetchResponse(rootUrl + path, init);
      return {
        status: response.status,
        contentType: response.headers.get("content-type"),
        body: new Uint8Array(await response.arrayBuffer()),
      };
    } catch (cause) {
      throw new ApiError("network", "The connection to the server failed", { cause });
    }
  }

  function sendRequest(path: string, init: RequestInit): Promise<BufferedResponse> {
    return runWithTimeout((signal) => bufferResponse(path, { ...init, signal }));
  }

  async function postJson<Body>(path: string, request: object, schema: z.ZodType<Body>) {
    const response = await sendRequest(path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(request),
    });
    return parseJsonResponse(response, schema);
  }

  /**
   * A recording's URL may come from an imported backup. Only its id is used, so that no request
   * leaves the /media/ path of `baseUrl`.
   */
  function toMediaPath(url: string): string {
    const mediaId = findMediaId(url, rootUrl);
    if (mediaId === null) {
      throw new ApiError("refused", `url is not a recording on ${rootUrl}`);
    }
    return `${API_PATHS.media}/${mediaId}`;
  }

  return {
    fillWord: (request) => postJson(API_PATHS.fill, request, fillResponseSchema),
    checkSentence: (request) => postJson(API_PATHS.check, request, checkResponseSchema),
    sendChatMessage: (request) => postJson(API_PATHS.chat, request, chatResponseSchema),

    async uploadRecording(installId, bytes) {
      const response = await sendRequest(API_PATHS.media, {
        method: "POST",
        headers: { "content-type": RECORDING_CONTENT_TYPE, [INSTALL_ID_HEADER]: installId },
        body: new Uint8Array(bytes),
      });
      const { url } = parseJsonResponse(response, uploadResponseSchema);
      if (findMediaId(url, rootUrl) === null) {
        throw new ApiError("malformed", `The returned url is not a recording on ${rootUrl}`);
      }
      return url;
    },

    async downloadRecording(url) {
      const response = await sendRequest(toMediaPath(url), { method: "GET" });
      assertSuccess(response);
      if (response.contentType !== RECORDING_CONTENT_TYPE) {
        throw new ApiError("malformed", `The content type is not ${RECORDING_CONTENT_TYPE}`);
      }
      return response.body;
    },

    async deleteRecording(url) {
      const response = await sendRequest(toMediaPath(url), { method: "DELETE" });
      if (response.status === 204 || response.status === 404) {
        return;
      }
      assertSuccess(response);
      throw new ApiError("malformed", `Expected status 204, received ${response.status}`);
    },
  };
}

/** Rejects after `REQUEST_TIMEOUT_MS`, whether or not `task` reacts to its signal. */
function runWithTimeout<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError("timeout", `No response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    task(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

function assertSuccess({ status }: BufferedResponse): void {
  if (status < 200 || status > 299) {
    const reason = status === 429 ? "rateLimited" : "refused";
    throw new ApiError(reason, `The server answered with status ${status}`, { status });
  }
}

function parseJsonResponse<Body>(response: BufferedResponse, schema: z.ZodType<Body>): Body {
  assertSuccess(response);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(response.body)));
  } catch (cause) {
    throw new ApiError("malformed", "The response body does not match its schema", { cause });
  }
}

/** Returns null unless `url` has the origin of `rootUrl` and ends with /media/<id>. */
function findMediaId(url: string, rootUrl: string): string | null {
  if (!uploadResponseSchema.safeParse({ url }).success) {
    return null;
  }
  const { origin, pathname } = new URL(url);
  const mediaId = mediaIdSchema.safeParse(MEDIA_PATH_PATTERN.exec(pathname)?.[1]);
  return mediaId.success && origin === new URL(rootUrl).origin ? mediaId.data : null;
}
