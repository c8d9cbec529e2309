export function createFakeRecordingFiles() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    listFileNames: async () => [...files.keys()],
    readFile: async (fileName: string) => files.get(fileName) ?? null,
    writeFile: async (fileName: string, audio: Uint8Array) => void files.set(fileName, audio),
    deleteFile: async (fileName: string) => void files.delete(fileName),
  };
}
