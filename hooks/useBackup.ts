import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { applyStagedPreferences, createBackup, restoreBackup } from "@/database/backup";
import { BUNDLED_PACK_CONTENT } from "@/database/packContent";
import { type Backup, BackupError, MAX_BACKUP_MEGABYTES, summarizeBackup } from "@/domain/backup";
import { readBackupFile, serializeBackup } from "@/domain/backupFile";
import { toLocalDate } from "@/domain/localDate";
import { getStorageErrorReason } from "@/domain/storageError";

import { useDialogs } from "./useDialogs";
import { useFormat } from "./useFormat";

export type BackupTask = { step: "exporting" | "checking" } | { step: "restoring"; ratio: number };

export function useBackup() {
  const { t, i18n } = useTranslation();
  const { backupFiles, clock, dialogs, reminder } = useServices();
  const { database, settingsStore } = useRuntime();
  const { showAlert, requestConfirmation } = useDialogs();
  const { formatInstant } = useFormat();
  const [task, setTask] = useState<BackupTask | null>(null);
  const isRunning = useRef(false);

  /** Ignores a second tap, because the platforms reject an overlapping share sheet or picker. */
  async function runExclusively(operation: "export" | "import", run: () => Promise<void>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await run();
    } catch (error) {
      showAlert(t(`backup.${operation}Failed`), describeError(error));
    } finally {
      isRunning.current = false;
      setTask(null);
    }
  }

  function describeError(error: unknown): string {
    return error instanceof BackupError
      ? t(`backup.errors.${error.reason}`, { path: error.path, megabytes: MAX_BACKUP_MEGABYTES })
      : t(`errors.storage.${getStorageErrorReason(error)}`);
  }

  async function shareBackup() {
    setTask({ step: "exporting" });
    const now = clock.getNow();
    const { settings } = settingsStore.getState();
    const backup = await database.read((connection) => createBackup(connection, settings, now));
    await backupFiles.shareFile(`beskutu-${toLocalDate(now)}.json`, serializeBackup(backup));
  }

  async function pickAndRestoreBackup() {
    const file = await backupFiles.pickFile();
    if (!file) {
      return;
    }
    setTask({ step: "checking" });
    const backup = await readBackupFile(file);
    setTask(null);
    if (!(await confirmReplacement(backup))) {
      return;
    }

    if (backup.preferences.reminderOn) {
      // A new phone has not been asked yet. After a denial, the next sync turns the reminder off.
      await reminder.requestPermission().catch(() => false);
    }

    const onProgress = (ratio: number) => setTask({ step: "restoring", ratio });
    onProgress(0);
    const options = { packContent: BUNDLED_PACK_CONTENT, now: clock.getNow(), onProgress };
    await database.write((connection) => restoreBackup(connection, backup, options));
    const messageKey = await applyStagedPreferences(
      database,
      settingsStore.getState().updateSettings
    ).then(
      () => "backup.importedMessage" as const,
      () => "backup.preferencesPending" as const
    );
    // `t` keeps the language of its render, and the imported preferences can change the language.
    dialogs.showAlert({
      title: i18n.t("backup.importedTitle"),
      message: i18n.t(messageKey),
      dismissLabel: i18n.t("common.ok"),
    });
  }

  function confirmReplacement(backup: Backup) {
    const date = formatInstant(backup.exportedAt, "fullDate");
    return requestConfirmation({
      title: t("backup.confirmTitle"),
      message: t("backup.confirmMessage", { date, ...summarizeBackup(backup) }),
      confirmLabel: t("backup.confirm"),
    });
  }

  return {
    task,
    exportBackup: () => runExclusively("export", shareBackup),
    importBackup: () => runExclusively("import", pickAndRestoreBackup),
  };
}
