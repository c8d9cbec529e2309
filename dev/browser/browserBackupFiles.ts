import { getDocumentAsync } from "expo-document-picker";

import type { BackupFiles } from "@/services/backupFiles";

export const browserBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { size: file.size, readText: () => file.text() } : null;
  },
};
