import type { Shot } from "./shot";

export const AI_SHOTS: Shot[] = [];
