/** The part of async-storage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Returns null when the item is missing or not JSON, and undefined when the read fails. */
export async function readJsonItem(storage: KeyValueStorage, key: string): Promise<unknown> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? "null");
  } catch (error) {
    return error instanceof SyntaxError ? null : undefined;
  }
}
