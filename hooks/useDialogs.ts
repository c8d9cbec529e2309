import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/ServicesContext";
import { getStorageErrorReason } from "@/domain/storageError";

export function useDialogs() {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  function showAlert(title: string, message: string) {
    dialogs.showAlert({ title, message, dismissLabel: t("common.ok") });
  }

  return {
    showAlert,
    showSaveError: (error: unknown) =>
      showAlert(t("errors.saveTitle"), t(`errors.storage.${getStorageErrorReason(error)}`)),
    requestConfirmation: (options: { title: string; message: string; confirmLabel: string }) =>
      dialogs.requestConfirmation({ ...options, dismissLabel: t("common.cancel") }),
  };
}
