import { useTranslation } from "react-i18next";

import { AiNotice } from "@/components/ai-notice/AiNotice";
import { Notice } from "@/components/notice/Notice";
import { getStorageErrorReason } from "@/domain/storageError";
import { useAiAvailability } from "@/hooks/useAiAvailability";
import { isRateLimited } from "@/services/apiErrors";

type RequestNoticeProps = {
  /** From the last request or from storing its result. Null when neither failed. */
  error: unknown;
  failureMessage: string;
  onRetry?: () => void;
};

/** Says why a request cannot be made, or why the last one failed. Otherwise renders nothing. */
export function RequestNotice({ error, failureMessage, onRetry }: RequestNoticeProps) {
  const { t } = useTranslation();
  if (useAiAvailability() !== "available") {
    return <AiNotice />;
  }
  if (error === null) {
    return null;
  }
  if (isRateLimited(error)) {
    return <Notice icon="clock" message={t("ai.rateLimited")} />;
  }
  const isDiskFull = getStorageErrorReason(error) === "diskFull";
  return (
    <Notice
      tone="danger"
      message={isDiskFull ? t("errors.notSaved.diskFull") : failureMessage}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}
