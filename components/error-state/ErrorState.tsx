import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state/EmptyState";
import { getStorageErrorReason } from "@/domain/storageError";

type ErrorStateProps = { title: string; error: unknown; onRetry: () => void };

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isDiskFull = getStorageErrorReason(error) === "diskFull";
  const cause = error instanceof Error ? error.message : String(error);
  return (
    <EmptyState
      title={title}
      message={isDiskFull ? t("errors.storage.diskFull") : t("errors.dataKept", { cause })}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
