import { z } from "zod";

export const API_PATHS = {
  fill: "/ai/fill",
  check: "/ai/check",
  chat: "/ai/chat",
  media: "/media",
} as const;

/** How long the app waits for a response, body included. The server answers sooner. */
export const REQUEST_TIMEOUT_MS = 15_000;

export const installIdSchema = z.uuid();
