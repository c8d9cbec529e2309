import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state/EmptyState";
import { englishInputSchema } from "@/domain/wordInput";
import { EMPTY_WORD_FILTER, type WordFilter, type WordSearchResult } from "@/domain/wordList";
import { useWordFilter } from "@/hooks/useWordList";

/** Names the reason why no word is listed, and offers the action that removes it. */
export function NoWordsState({ filter, result }: { filter: WordFilter; result: WordSearchResult }) {
  const { t } = useTranslation();
  const { updateFilter } = useWordFilter();
  const query = filter.query.trim();
  const openPacks = () => router.navigate("/packs");

  if (filter.isOwnOnly && query === "" && filter.statuses.length + filter.levels.length === 0) {
    return (
      <EmptyState
        title={t("words.noOwnWords")}
        action={{ label: t("common.addWord"), onPress: () => router.navigate("/word/new") }}
      />
    );
  }
  if (result.filteredOutCount > 0) {
    return (
      <EmptyState
        title={t("words.noFilterMatch")}
        action={{
          label: t("words.clearFilters"),
          onPress: () => updateFilter({ ...EMPTY_WORD_FILTER, query: filter.query }),
        }}
      />
    );
  }
  if (query === "") {
    return (
      <EmptyState
        title={t("home.empty")}
        action={{ label: t("common.choosePack"), onPress: openPacks }}
      />
    );
  }
  if (result.inactiveMatch) {
    const { english, level } = result.inactiveMatch;
    return (
      <EmptyState
        title={t("words.inactiveMatch", { english, level })}
        action={{ label: t("words.openPacks"), onPress: openPacks }}
      />
    );
  }
  const english = englishInputSchema.safeParse(query).data ?? "";
  return (
    <EmptyState
      title={t("words.noMatch", { query })}
      action={{
        label: t("words.addMissing"),
        onPress: () => router.navigate({ pathname: "/word/new", params: { english } }),
      }}
    />
  );
}
