import type { FastifyReply } from "fastify";

import { ClientDisconnectedError, HttpError } from "../httpError";

/**
 * Returns a signal that aborts with an `HttpError` after `timeoutMs` or when the client
 * disconnects. Fastify's `request.signal` follows the request stream, which closes as soon as a
 * POST body has been read.
 */
export function createRequestSignal(reply: FastifyReply, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new HttpError(504, `The model did not answer within ${timeoutMs} ms`)),
    timeoutMs
  );
  function handleClose() {
    clearTimeout(timer);
    if (!reply.raw.writableEnded) {
      controller.abort(new ClientDisconnectedError());
    }
  }
  if (reply.raw.destroyed) {
    handleClose();
  } else {
    reply.raw.once("close", handleClose);
  }
  return controller.signal;
}
