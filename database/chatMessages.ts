import type { ChatMessage } from "@/domain/chat";

export type ChatMessageRow = Omit<ChatMessage, "usedWordIds"> & { usedWordIds: string };

export function toChatMessage(row: ChatMessageRow): ChatMessage {
  return { ...row, usedWordIds: JSON.parse(row.usedWordIds) };
}
