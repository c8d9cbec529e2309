import { useTranslation } from "react-i18next";

import { Notice } from "@/components/notice/Notice";
import { useServices } from "@/contexts/ServicesContext";
import { useSetting } from "@/hooks/useSettings";

/** Renders nothing unless the notification permission was denied or revoked. */
export function ReminderDeniedNotice() {
  const { t } = useTranslation();
  const services = useServices();
  if (!useSetting("isReminderDenied")) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t("reminder.denied")}
      action={{
        label: t("common.openSystemSettings"),
        onPress: () => void services.openSystemSettings(),
      }}
    />
  );
}
