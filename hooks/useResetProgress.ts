import { useTranslation } from "react-i18next";

import { resetAllProgress } from "@/database/reset";

import { useDatabaseWrite } from "./useDatabaseWrite";
import { useDialogs } from "./useDialogs";
import { useToday } from "./useToday";

/** Returns a function that asks for confirmation and then resets all progress. */
export function useResetProgress(): () => Promise<void> {
  const { t } = useTranslation();
  const today = useToday();
  const writeDatabase = useDatabaseWrite();
  const { requestConfirmation, showAlert } = useDialogs();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t("settings.resetTitle"),
      message: t("settings.resetMessage"),
      confirmLabel: t("settings.resetConfirm"),
    });
    if (isConfirmed && (await writeDatabase((connection) => resetAllProgress(connection, today)))) {
      showAlert(t("settings.resetDoneTitle"), t("settings.resetDoneMessage"));
    }
  };
}
