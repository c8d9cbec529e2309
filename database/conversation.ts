import { OPENING_LINES, type Scene } from "@/domain/chat";
import type { Conversation, LearnedWord } from "@/domain/conversation";
import { FIRST_LEARNED_BOX } from "@/domain/progress";

import { listSceneMessages } from "./chatMessages";
import type { SqlConnection } from "./connection";
import { listPacks } from "./packs";
import { WORDS_WITH_PROGRESS } from "./words";

export async function getConversation(
  connection: SqlConnection,
  scene: Scene
): Promise<Conversation> {
  return {
    messages: [
      { id: "opening", role: "assistant", text: OPENING_LINES[scene], usedWords: [] },
      ...(await listSceneMessages(connection, scene)),
    ],
    learnedWords: await connection.getAllAsync<LearnedWord>(
      `SELECT id, english FROM ${WORDS_WITH_PROGRESS}
       WHERE state = 'learning' AND box >= ? ORDER BY lastReviewedAt DESC, searchEnglish`,
      [FIRST_LEARNED_BOX]
    ),
    level: (await listPacks(connection)).find((pack) => pack.active)?.level,
  };
}
