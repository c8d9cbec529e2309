import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";

import { HttpError } from "../httpError";

export async function registerHealthRoute(app: FastifyInstance, { pool }: { pool: Pool }) {
  // A load balancer's probe must not fail because clients behind it hit the rate limit.
  app.get("/health", { config: { rateLimit: false } }, async () => {
    try {
      await pool.query("SELECT 1");
    } catch (cause) {
      throw new HttpError(503, "PostgreSQL is unreachable", { cause });
    }
    return { status: "ok" };
  });
}
