import type { FastifyInstance } from "fastify";

import { chatRequestSchema, type ChatResponse } from "@/api/chat";
import { checkRequestSchema, type CheckResponse } from "@/api/check";
import { API_PATHS } from "@/api/common";
import { fillRequestSchema, type FillResponse } from "@/api/fill";

import type { ServerConfig } from "../config";
import { HttpError } from "../httpError";
import { createModelClient } from "../model/modelClient";
import { InstallQuotaError, type Quotas } from "../quotas";
import { parseRequest } from "./parseRequest";
import { createRequestSignal } from "./requestSignal";

export async function registerAiRoutes(
  app: FastifyInstance,
  { config, quotas }: { config: ServerConfig; quotas: Quotas }
) {
  const model = createModelClient(config);

  app.post(API_PATHS.fill, async (request, reply): Promise<FillResponse> => {
    const body = parseRequest(fillRequestSchema, request.body);
    const signal = createRequestSignal(reply, config.MODEL_TIMEOUT_MS);
    return quotas.runWithQuota({ installId: body.installId, feature: "fill" }, () =>
      callModel(signal, () => model.fillWord(body, signal))
    );
  });

  app.post(API_PATHS.check, async (request, reply): Promise<CheckResponse> => {
    const body = parseRequest(checkRequestSchema, request.body);
    const signal = createRequestSignal(reply, config.MODEL_TIMEOUT_MS);
    return quotas.runWithQuota({ installId: body.installId, feature: "check" }, () =>
      callModel(signal, () => model.checkSentence(body, signal))
    );
  });

  app.post(API_PATHS.chat, async (request, reply): Promise<ChatResponse> => {
    const body = parseRequest(chatRequestSchema, request.body);
    const signal = createRequestSignal(reply, config.MODEL_TIMEOUT_MS);
    try {
      return await quotas.runWithQuota(
        { installId: body.installId, feature: "chat", localDate: body.localDate },
        async (remaining) => {
          const output = await callModel(signal, () => model.continueChat(body, signal));
          return { reply: output.reply, remaining };
        }
      );
    } catch (error) {
      if (error instanceof InstallQuotaError) {
        return { limit: true };
      }
      throw error;
    }
  });
}

/** Turns a failure of `call` into the abort reason of `signal`, or else into a 502. */
async function callModel<Output>(
  signal: AbortSignal,
  call: () => Promise<Output>
): Promise<Output> {
  try {
    return await call();
  } catch (cause) {
    signal.throwIfAborted();
    throw new HttpError(502, "The model failed or returned invalid output", { cause });
  }
}
