import type { z } from "zod";

import { type ChatRequest, chatRequestSchema, type ChatResponse } from "@/api/chat";
import { checkRequestSchema } from "@/api/check";
import { API_PATHS, installIdSchema } from "@/api/common";
import { fillRequestSchema } from "@/api/fill";
import { INSTALL_ID_HEADER, MAX_RECORDING_BYTES, RECORDING_CONTENT_TYPE } from "@/api/media";
import { DAILY_CHAT_LIMIT } from "@/domain/chat";
import { toLocalDate } from "@/domain/localDate";

import { getCannedChatReply } from "./cannedChats";
import { getCannedCheck } from "./cannedChecks";
import { getCannedFill } from "./cannedFills";
import type { FakeApiMode } from "./modes";

export interface FakeRequest {
  mode: FakeApiMode;
  method: string;
  origin: string;
  /** Without the mode prefix. */
  path: string;
  headers: Headers;
  /** The parsed value of a JSON body, otherwise a `Uint8Array`. */
  body: unknown;
}

/** Returns a function that answers as a healthy server does. Its state is in memory. */
export function createRouter(): (request: FakeRequest) => Response {
  const chatCounts = new Map<string, number>();
  const recordingsByPath = new Map<string, Uint8Array<ArrayBuffer>>();

  function answerChat(request: ChatRequest, mode: FakeApiMode): ChatResponse {
    const key = `${request.installId} ${request.localDate ?? toLocalDate(new Date())}`;
    const usedCount = (chatCounts.get(key) ?? 0) + 1;
    if (mode === "limit" || usedCount > DAILY_CHAT_LIMIT) {
      return { limit: true };
    }
    chatCounts.set(key, usedCount);
    return { reply: getCannedChatReply(request), remaining: DAILY_CHAT_LIMIT - usedCount };
  }

  // The audio format is not checked, because a browser may record WebM.
  function storeRecording({ origin, headers, body }: FakeRequest): Response {
    if (!installIdSchema.safeParse(headers.get(INSTALL_ID_HEADER)).success) {
      return createErrorResponse(400, `${INSTALL_ID_HEADER} must be a UUID`);
    }
    const isRecording = headers.get("content-type") === RECORDING_CONTENT_TYPE;
    if (!isRecording || !(body instanceof Uint8Array) || body.length === 0) {
      return createErrorResponse(415, `The body must be ${RECORDING_CONTENT_TYPE}`);
    }
    if (body.length > MAX_RECORDING_BYTES) {
      return createErrorResponse(413, `The body exceeds ${MAX_RECORDING_BYTES} bytes`);
    }
    const path = `${API_PATHS.media}/${createMediaId()}`;
    recordingsByPath.set(path, new Uint8Array(body));
    return Response.json({ url: origin + path }, { status: 201 });
  }

  function answerRecordingRequest({ method, path }: FakeRequest): Response {
    const recording = recordingsByPath.get(path);
    if (recording && method === "GET") {
      return new Response(recording, { headers: { "content-type": RECORDING_CONTENT_TYPE } });
    }
    if (recording && method === "DELETE") {
      recordingsByPath.delete(path);
      return new Response(null, { status: 204 });
    }
    return createErrorResponse(404, "Not found");
  }

  return function routeRequest(request) {
    switch (`${request.method} ${request.path}`) {
      case `POST ${API_PATHS.fill}`:
        return answerJson(request, fillRequestSchema, getCannedFill);
      case `POST ${API_PATHS.check}`:
        return answerJson(request, checkRequestSchema, getCannedCheck);
      case `POST ${API_PATHS.chat}`:
        return answerJson(request, chatRequestSchema, (body) => answerChat(body, request.mode));
      case `POST ${API_PATHS.media}`:
        return storeRecording(request);
      default:
        return answerRecordingRequest(request);
    }
  };
}

export function createErrorResponse(status: number, message: string): Response {
  return Response.json({ message }, { status });
}

function answerJson<Body>(
  request: FakeRequest,
  schema: z.ZodType<Body>,
  answer: (body: Body) => object
): Response {
  const body = schema.safeParse(request.body);
  return body.success
    ? Response.json(answer(body.data))
    : createErrorResponse(400, body.error.message);
}

/** Hermes has no global `crypto`, and a fake id need not be unguessable. */
function createMediaId(): string {
  const suffix = Math.floor(Math.random() * 16 ** 12).toString(16);
  return `00000000-0000-4000-8000-${suffix.padStart(12, "0")}`;
}
