import { z } from "zod";

import type { LocalDate } from "./localDate";
import type { Settings } from "./preferences";

export const SCENES = ["cafe", "travel", "interview", "exam"] as const;
export const sceneSchema = z.enum(SCENES);
export type Scene = z.infer<typeof sceneSchema>;

export const DAILY_CHAT_LIMIT = 10;
export const MAX_CHAT_TEXT_LENGTH = 500;

export const chatThreadSchema = z.object({
  id: z.uuid(),
  scene: sceneSchema,
  createdAt: z.iso.datetime(),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

export const chatMessageSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  role: z.enum(["user", "assistant"]),
  text: z.string().min(1).max(MAX_CHAT_TEXT_LENGTH),
  at: z.iso.datetime(),
  /** The learned words that the message used. A word deleted later stays listed. */
  usedWordIds: z.array(z.uuid()),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Each conversation starts with its scene's line, which is neither stored nor counted. */
export const OPENING_LINES: Record<Scene, string> = {
  cafe: "Good morning! What can I get for you today?",
  travel: "Hello, and welcome to the travel desk. Where would you like to go?",
  interview: "Thank you for coming in. Could you tell me a little about yourself?",
  exam: "Welcome to your speaking test. First, can you tell me where you live?",
};

type ChatCounter = Pick<Settings, "chatDay" | "chatUsedToday">;

export function countRemainingMessages(counter: ChatCounter, today: LocalDate): number {
  const usedCount = counter.chatDay === today ? counter.chatUsedToday : 0;
  return Math.max(DAILY_CHAT_LIMIT - usedCount, 0);
}

export function createChatCounter(remainingCount: number, date: LocalDate): ChatCounter {
  return { chatDay: date, chatUsedToday: DAILY_CHAT_LIMIT - remainingCount };
}
