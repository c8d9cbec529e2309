import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance, LogController } from "fastify";

import { REQUEST_TIMEOUT_MS } from "@/api/common";

import type { ServerConfig } from "./config";
import { migrateDatabase } from "./database/migrate";
import { createPool } from "./database/pool";
import { handleError } from "./errorHandler";
import { describeError, registerRequestLog } from "./logging";
import { createQuotas } from "./quotas";
import { registerAiRoutes } from "./routes/ai";
import { registerHealthRoute } from "./routes/health";
import { registerMediaRoutes } from "./routes/media";
import { registerNotFoundHandler } from "./routes/notFound";

// The longest valid chat request is about 26 KB at three bytes a character.
const JSON_BODY_LIMIT_BYTES = 32 * 1024;
const COUNTER_CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export interface AppOptions {
  getTime?: () => Date;
  /** Defaults to standard output. */
  logStream?: { write: (line: string) => void };
}

/** Migrates the database and returns a server that is ready to listen. */
export async function createApp(
  config: ServerConfig,
  { getTime = () => new Date(), logStream }: AppOptions = {}
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: { headersTimeout: REQUEST_TIMEOUT_MS },
    trustProxy: config.TRUSTED_PROXIES ?? false,
  });
  const pool = createPool(config.DATABASE_URL, (error) =>
    app.log.warn({ error: describeError(error) }, "Lost a PostgreSQL connection")
  );
  await migrateDatabase(pool).catch((cause: unknown) => {
    throw new Error("Could not migrate the PostgreSQL database at DATABASE_URL", { cause });
  });

  const quotas = createQuotas({ pool, config, log: app.log, getTime });
  await quotas.deleteExpiredCounters();
  const cleanupTimer = setInterval(quotas.deleteExpiredCounters, COUNTER_CLEANUP_INTERVAL_MS);
  app.addHook("onClose", async () => {
    clearInterval(cleanupTimer);
    await pool.end();
  });

  // close() waits for every connection, and a kept-alive one would stay open for 72 s.
  app.addHook("onSend", async (_request, reply) => {
    if (!app.server.listening) {
      reply.header("connection", "close");
    }
  });

  app.setErrorHandler(handleError);
  registerRequestLog(app);
  await app.register(rateLimit, {
    max: config.ADDRESS_REQUESTS_PER_MINUTE,
    timeWindow: "1 minute",
  });
  await app.register(registerHealthRoute, { pool });
  await app.register(registerAiRoutes, { config, quotas });
  await app.register(registerMediaRoutes, { config, pool, quotas });
  await app.register(registerNotFoundHandler);
  return app;
}
