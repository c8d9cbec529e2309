import type { FastifyInstance } from "fastify";

const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/gm;

interface ErrorDescription {
  type: string;
  code?: unknown;
  status?: unknown;
  cause?: ErrorDescription;
}

/**
 * Returns the loggable parts of `error`. Its message is omitted: JSON.parse, PostgreSQL and model
 * vendors quote their input in messages, which would put learner text or the API key in the log.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    status: "status" in error ? error.status : undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function listStackFrames(error: Error): string[] {
  return error.stack?.match(STACK_FRAME_PATTERN)?.map((frame) => frame.trim()) ?? [];
}

/** Replaces Fastify's request log, which holds the client address and the URL with its media id. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook("onResponse", async (request, reply) => {
    // Requests to unknown routes come from scanners and would flood the log.
    if (request.is404) {
      return;
    }
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      "Request completed"
    );
  });
}
