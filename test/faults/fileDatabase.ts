import { openDatabase } from "@/database/openDatabase";
import { BUNDLED_PACK_CONTENT } from "@/database/packContent";

import { openNodeConnection } from "../nodeConnection";

export const OPEN_OPTIONS = { packContent: BUNDLED_PACK_CONTENT, now: new Date("2027-01-11") };

/** Opens `path` as the app does on a start. */
export async function openFileDatabase(path: string) {
  const connection = openNodeConnection(path);
  return { connection, database: await openDatabase(connection, OPEN_OPTIONS) };
}
