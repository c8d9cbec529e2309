import type { FastifyInstance, FastifyReply } from "fastify";

export function sendNotFound(reply: FastifyReply): FastifyReply {
  return reply.code(404).send({ message: "Not found" });
}

export async function registerNotFoundHandler(app: FastifyInstance) {
  // The global rate limit covers declared routes only.
  app.addHook("onRequest", app.rateLimit());
  app.setNotFoundHandler((_request, reply) => sendNotFound(reply));
}
