import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/error-state/ErrorState";

type QueryViewProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Renders nothing while loading: a local read ends before a spinner could be seen. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <ErrorState
        title={t("errors.loadTitle")}
        error={query.error}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return query.isSuccess ? children(query.data) : null;
}
