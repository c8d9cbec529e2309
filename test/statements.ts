import type { NodeConnection } from "./nodeConnection";

/** Returns an array that collects the SQL of every later statement. */
export function recordStatements(connection: NodeConnection): string[] {
  const statements: string[] = [];
  connection.onStatement = (source) => void statements.push(source);
  return statements;
}

/** Fails every statement that matches `pattern`, until `onStatement` is cleared. */
export function failStatements(connection: NodeConnection, pattern: RegExp, message: string): void {
  connection.onStatement = (source) => {
    if (pattern.test(source)) {
      throw new Error(message);
    }
  };
}

/** Fails one later statement. An `index` of 0 is the next one. */
export function failStatementAt(connection: NodeConnection, index: number, message: string): void {
  let statementCount = 0;
  connection.onStatement = () => {
    statementCount += 1;
    if (statementCount === index + 1) {
      throw new Error(message);
    }
  };
}

export function delayCommits(connection: NodeConnection, durationMs: number): void {
  connection.onStatement = async (source) => {
    if (source === "COMMIT") {
      await new Promise((resolve) => setTimeout(resolve, durationMs));
    }
  };
}

export function listTransactionKeywords(statements: string[]): string[] {
  return statements.flatMap((source) => /^(?:BEGIN|COMMIT|ROLLBACK)/.exec(source) ?? []);
}
