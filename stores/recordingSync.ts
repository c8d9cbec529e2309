import type { Database } from "@/database/connection";
import {
  listPendingDeletions,
  listRecordings,
  removePendingDeletion,
  saveRecording,
} from "@/database/recordings";
import { getRecordingFileName, type Recording } from "@/domain/recording";
import { type ApiClient, requireApi } from "@/services/apiClient";
import { isRecordingMissing } from "@/services/apiErrors";
import type { RecordingFiles } from "@/services/recordingFiles";
import type { Services } from "@/services/services";

import type { Runtime } from "./runtime";

/** Uploads `audio`, makes it the word's recording and keeps a local copy. */
export async function uploadRecording(
  { database, settingsStore }: Runtime,
  services: Services,
  wordId: string,
  audio: Uint8Array
): Promise<void> {
  const api = requireApi(services.api);
  const url = await api.uploadRecording(settingsStore.getState().settings.installId, audio);
  const recording = { wordId, url, createdAt: services.clock.getNow().toISOString() };
  try {
    await database.write((connection) => saveRecording(connection, recording));
  } catch (error) {
    // The deletion cannot be queued while the database fails, so it gets one attempt.
    api.deleteRecording(url).catch(() => {});
    throw error;
  }
  await saveLocalCopy(services.recordingFiles, recording, audio);
}

/** Resolves to null when there is no local copy and `api` is null. */
export async function loadRecordingAudio(
  files: RecordingFiles,
  api: ApiClient | null,
  recording: Recording
): Promise<Uint8Array | null> {
  const localAudio = await files.readFile(getRecordingFileName(recording));
  if (localAudio || !api) {
    return localAudio;
  }
  const audio = await api.downloadRecording(recording.url);
  await saveLocalCopy(files, recording, audio);
  return audio;
}

/** Ignores a failure, because a missing copy is downloaded when it is played. */
async function saveLocalCopy(files: RecordingFiles, recording: Recording, audio: Uint8Array) {
  await files.writeFile(getRecordingFileName(recording), audio).catch(() => {});
}

export async function deleteUnreferencedFiles(database: Database, files: RecordingFiles) {
  // A file is written after its row, so listing the files first cannot catch a save half done.
  const fileNames = await files.listFileNames();
  if (fileNames.length === 0) {
    return;
  }
  const referencedNames = new Set((await database.read(listRecordings)).map(getRecordingFileName));
  for (const fileName of fileNames.filter((name) => !referencedNames.has(name))) {
    await files.deleteFile(fileName);
  }
}

/** Stops at the first failed request, and leaves the rest of the queue for the next call. */
export async function processPendingDeletions(database: Database, api: ApiClient): Promise<void> {
  for (const url of await database.read(listPendingDeletions)) {
    const isDeleted = await api.deleteRecording(url).then(() => true, isRecordingMissing);
    if (!isDeleted) {
      return;
    }
    await database.write((connection) => removePendingDeletion(connection, url));
  }
}
