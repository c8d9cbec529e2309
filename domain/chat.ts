import { z } from "zod";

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
