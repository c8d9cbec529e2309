import type { ChatMessage, ChatThread, Scene } from "@/domain/chat";
import type { ConversationMessage } from "@/domain/conversation";

import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";

export type ChatMessageRow = Omit<ChatMessage, "usedWordIds"> & { usedWordIds: string };

// The app keeps one thread per scene, but an imported backup may hold more.
const LATEST_THREAD_ID = "SELECT id FROM chatThreads WHERE scene = ? ORDER BY rowid DESC LIMIT 1";

export function toChatMessage(row: ChatMessageRow): ChatMessage {
  return { ...row, usedWordIds: JSON.parse(row.usedWordIds) };
}

export async function listStartedScenes(connection: SqlConnection): Promise<Scene[]> {
  const rows = await connection.getAllAsync<{ scene: Scene }>(
    "SELECT DISTINCT scene FROM chatThreads",
    []
  );
  return rows.map((row) => row.scene);
}

/** Oldest first. */
export async function listSceneMessages(
  connection: SqlConnection,
  scene: Scene
): Promise<ConversationMessage[]> {
  const rows = await connection.getAllAsync<
    Omit<ConversationMessage, "usedWords"> & { usedWords: string }
  >(
    `SELECT id, role, text, (
       SELECT json_group_array(english) FROM words
       WHERE words.id IN (SELECT value FROM json_each(usedWordIds))
     ) AS usedWords
     FROM chatMessages WHERE threadId = (${LATEST_THREAD_ID}) ORDER BY rowid`,
    [scene]
  );
  return rows.map((row) => ({ ...row, usedWords: JSON.parse(row.usedWords) }));
}

/** Appends to the thread of `newThread.scene`. `newThread` is stored only if there is none. */
export async function appendChatMessages(
  connection: SqlConnection,
  newThread: ChatThread,
  messages: Omit<ChatMessage, "threadId">[]
): Promise<void> {
  const [storedThread] = await connection.getAllAsync<{ id: string }>(LATEST_THREAD_ID, [
    newThread.scene,
  ]);
  if (!storedThread) {
    await upsertRows(connection, "chatThreads", [newThread]);
  }
  const threadId = (storedThread ?? newThread).id;
  await upsertRows(
    connection,
    "chatMessages",
    messages.map((message) => ({ ...message, threadId }))
  );
}

/** The messages are deleted by cascade. */
export async function deleteSceneThreads(connection: SqlConnection, scene: Scene): Promise<void> {
  await connection.runAsync("DELETE FROM chatThreads WHERE scene = ?", [scene]);
}
