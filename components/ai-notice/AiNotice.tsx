import { useTranslation } from "react-i18next";

import { Notice } from "@/components/notice/Notice";
import { useAiAvailability } from "@/hooks/useAiAvailability";

/** Says why the network features are unavailable. Renders nothing while they are available. */
export function AiNotice() {
  const { t } = useTranslation();
  const availability = useAiAvailability();
  if (availability === "available") {
    return null;
  }
  return (
    <Notice
      icon={availability === "offline" ? "offline" : "info"}
      message={t(`ai.${availability}`)}
    />
  );
}
