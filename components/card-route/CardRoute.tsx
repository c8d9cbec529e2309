import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state/EmptyState";
import { Header } from "@/components/header/Header";
import { QueryView } from "@/components/query-view/QueryView";
import { Screen } from "@/components/screen/Screen";
import type { Card } from "@/domain/progress";
import { goBack } from "@/hooks/goBack";
import { useCard } from "@/hooks/useCard";

/** Loads the card of a `/word/[id]` route, and shows the loading, error and missing states. */
export function CardRoute({ children }: { children: (card: Card) => ReactNode }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const cardQuery = useCard(id);
  if (cardQuery.data) {
    return children(cardQuery.data);
  }
  return (
    <Screen header={<Header />}>
      <QueryView query={cardQuery}>
        {() => (
          <EmptyState
            title={t("word.missingTitle")}
            message={t("word.missingMessage")}
            action={{ label: t("word.missingAction"), onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
