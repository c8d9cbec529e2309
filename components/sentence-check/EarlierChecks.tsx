import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/query-view/QueryView";
import { Section } from "@/components/section/Section";
import { useSentenceCheckHistory } from "@/hooks/useSentenceCheck";

import { CheckCard } from "./CheckCard";

type EarlierChecksProps = { wordId: string; currentCheckId: string | undefined };

export function EarlierChecks({ wordId, currentCheckId }: EarlierChecksProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={useSentenceCheckHistory(wordId)}>
      {(checks) => {
        const earlierChecks = checks.filter((check) => check.id !== currentCheckId);
        return (
          earlierChecks.length > 0 && (
            <Section label={t("sentenceCheck.earlier")}>
              {earlierChecks.map((check) => (
                <CheckCard key={check.id} check={check} />
              ))}
            </Section>
          )
        );
      }}
    </QueryView>
  );
}
