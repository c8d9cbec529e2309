import type { RecordingFiles } from "@/services/recordingFiles";

const KEY_PREFIX = "recordings/";

/** Keeps each file in localStorage, as one character per byte. */
export const browserRecordingFiles: RecordingFiles = {
  listFileNames: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  async readFile(fileName) {
    const text = localStorage.getItem(KEY_PREFIX + fileName);
    return text === null ? null : Uint8Array.from(text, (character) => character.charCodeAt(0));
  },
  async writeFile(fileName, audio) {
    const characters = Array.from(audio, (byte) => String.fromCharCode(byte));
    localStorage.setItem(KEY_PREFIX + fileName, characters.join(""));
  },
  deleteFile: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
};
