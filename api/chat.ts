import { z } from "zod";

import { chatMessageSchema, DAILY_CHAT_LIMIT, sceneSchema } from "@/domain/chat";
import { localDateSchema } from "@/domain/localDate";
import { levelSchema, wordSchema } from "@/domain/word";

import { installIdSchema } from "./common";

export const MAX_KNOWN_WORD_COUNT = 50;
export const MAX_HISTORY_TURN_COUNT = 10;

const chatTextSchema = z.string().trim().pipe(chatMessageSchema.shape.text);

const chatTurnSchema = chatMessageSchema.pick({ role: true, text: true });

export const chatRequestSchema = z.object({
  installId: installIdSchema,
  scene: sceneSchema,
  text: chatTextSchema,
  knownWords: z.array(wordSchema.shape.english).max(MAX_KNOWN_WORD_COUNT),
  /** The messages before `text`, oldest first. */
  history: z.array(chatTurnSchema).max(MAX_HISTORY_TURN_COUNT).optional(),
  /** The date that the message counts against. */
  localDate: localDateSchema.optional(),
  level: levelSchema.optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const chatReplySchema = z.object({
  reply: chatTextSchema,
  remaining: z.int().min(0).max(DAILY_CHAT_LIMIT),
});

export const chatResponseSchema = z.union([z.object({ limit: z.literal(true) }), chatReplySchema]);
export type ChatResponse = z.infer<typeof chatResponseSchema>;
