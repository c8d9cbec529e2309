import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { BackupFile } from "@/domain/backupFile";

export interface BackupFiles {
  /** Resolves when the share sheet closes. The platforms do not report whether it was saved. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the learner cancels. */
  pickFile(): Promise<BackupFile | null>;
}

export const phoneBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    // The receiving app may read the file later, so it stays until the system clears the cache.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Some Android providers report JSON as application/octet-stream.
      type: "*/*",
      // Android reads the content URI directly.
      copyToCacheDirectory: Platform.OS === "ios",
    });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, readText: () => file.text() };
  },
};
