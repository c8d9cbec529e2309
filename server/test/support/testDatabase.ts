import { randomUUID } from "node:crypto";

import { Client, escapeIdentifier, type QueryResultRow } from "pg";

const ADMIN_URL =
  process.env.TEST_DATABASE_URL ?? "postgres://beskutu:beskutu@localhost:5432/beskutu_test";

async function runQuery(url: string, sql: string, values?: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one at TEST_DATABASE_URL. */
export async function createTestDatabase() {
  const name = `beskutu_test_${randomUUID().replaceAll("-", "")}`;
  const identifier = escapeIdentifier(name);
  await runQuery(ADMIN_URL, `CREATE DATABASE ${identifier}`).catch((cause: unknown) => {
    throw new Error(
      "These tests need PostgreSQL. Start it, and set TEST_DATABASE_URL to a database whose role has CREATEDB.",
      { cause }
    );
  });
  const url = new URL(ADMIN_URL);
  url.pathname = name;

  return {
    url: url.href,
    runQuery: (sql: string) => runQuery(url.href, sql),
    /** Ends every connection and refuses new ones. */
    async goOffline() {
      await runQuery(ADMIN_URL, `ALTER DATABASE ${identifier} ALLOW_CONNECTIONS false`);
      await runQuery(
        ADMIN_URL,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
        [name]
      );
    },
    goOnline: () => runQuery(ADMIN_URL, `ALTER DATABASE ${identifier} ALLOW_CONNECTIONS true`),
    drop: () => runQuery(ADMIN_URL, `DROP DATABASE ${identifier} WITH (FORCE)`),
  };
}
