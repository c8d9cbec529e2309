import { z } from "zod";

import { reviewLogSchema } from "./answer";
import { chatMessageSchema, chatThreadSchema } from "./chat";
import { dayActivitySchema } from "./dayActivity";
import { packSchema } from "./pack";
import { preferencesSchema } from "./preferences";
import { progressSchema } from "./progress";
import { recordingSchema } from "./recording";
import { sentenceCheckSchema } from "./sentenceCheck";
import { streakSchema } from "./streak";
import { wordSchema } from "./word";

export const BACKUP_APP_ID = "beskutu";
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

export const backupSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  preferences: preferencesSchema,
  streak: streakSchema,
  packs: z.array(packSchema),
  words: z.array(wordSchema),
  progress: z.array(progressSchema),
  reviewLogs: z.array(reviewLogSchema),
  dayActivities: z.array(dayActivitySchema),
  chatThreads: z.array(chatThreadSchema),
  chatMessages: z.array(chatMessageSchema),
  sentenceChecks: z.array(sentenceCheckSchema),
  recordings: z.array(recordingSchema),
});
export type Backup = z.infer<typeof backupSchema>;

/** The figures that the learner sees before confirming an import. */
export function summarizeBackup(backup: Backup) {
  return {
    startedWordCount: backup.progress.filter((progress) => progress.state !== "new").length,
    ownWordCount: backup.words.filter((word) => word.source === "own").length,
    reviewCount: backup.reviewLogs.filter((log) => log.result !== "setAside").length,
    chatCount: backup.chatThreads.length,
  };
}

export type BackupErrorReason =
  | "tooLarge"
  | "unreadable"
  | "empty"
  | "notUtf8"
  | "notJson"
  | "truncated"
  | "otherApp"
  | "newerVersion"
  | "invalidValue"
  | "duplicateKey"
  | "brokenReference";

export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** The location of the rejected value, such as `progress[3].box`. */
  readonly path: string;

  constructor(reason: BackupErrorReason, path = "") {
    super(`Backup rejected: reason ${reason}, path "${path}"`);
    this.reason = reason;
    this.path = path;
  }
}
