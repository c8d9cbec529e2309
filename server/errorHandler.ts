import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { HttpError } from "./httpError";
import { describeError, listStackFrames } from "./logging";

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const statusCode = error.statusCode ?? 500;
  if (error instanceof HttpError) {
    request.log.warn({ error: describeError(error) }, error.message);
  } else if (statusCode >= 500) {
    request.log.error(
      { error: describeError(error), stack: listStackFrames(error) },
      "Request failed"
    );
    return reply.code(500).send({ message: "Internal server error" });
  }
  return reply.code(statusCode).send({ message: error.message });
}
