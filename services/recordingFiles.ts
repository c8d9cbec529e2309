import { Directory, File, Paths } from "expo-file-system";

/** The local copies of the saved recordings. */
export interface RecordingFiles {
  listFileNames(): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array | null>;
  writeFile(fileName: string, audio: Uint8Array): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export const phoneRecordingFiles: RecordingFiles = {
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async readFile(fileName) {
    const file = new File(getDirectory(), fileName);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(fileName, audio) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    new File(directory, fileName).write(audio);
  },
  async deleteFile(fileName) {
    new File(getDirectory(), fileName).delete();
  },
};

function getDirectory(): Directory {
  return new Directory(Paths.document, "recordings");
}
