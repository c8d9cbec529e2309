import { z } from "zod";

import { localDateSchema } from "./localDate";
import { timeOfDaySchema } from "./timeOfDay";

export const NEW_PER_DAY_RANGE = { min: 0, max: 50 } as const;
export const SPEECH_RATE_RANGE = { min: 0.5, max: 1.5 } as const;

export const LANGUAGES = ["tr", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The settings that belong to the learner and travel in a backup. */
export const preferencesSchema = z.object({
  reminderOn: z.boolean(),
  reminderTime: timeOfDaySchema,
  newPerDay: z.int().min(NEW_PER_DAY_RANGE.min).max(NEW_PER_DAY_RANGE.max),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
  language: z.enum(["system", ...LANGUAGES]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  reminderOn: false,
  reminderTime: "20:00",
  newPerDay: 10,
  speechRate: 1,
  language: "system",
};

/** The preferences, plus the fields that belong to the device and are never exported. */
export const settingsSchema = preferencesSchema.extend({
  installId: z.uuid(),
  chatUsedToday: z.int().nonnegative(),
  chatDay: localDateSchema.nullable(),
  /** The reminder is off because the notification permission was denied or revoked. */
  isReminderDenied: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
