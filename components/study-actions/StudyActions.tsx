import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button/Button";
import { CARD_GAP, MIN_TOUCH_SIZE } from "@/constants/spacing";
import { useServices } from "@/contexts/ServicesContext";
import type { AnswerResult } from "@/domain/answer";
import type { Card } from "@/domain/progress";
import { isDue, isExtraPractice, type ReviewResult, scheduleReview } from "@/domain/scheduler";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";
import { useToday } from "@/hooks/useToday";

type StudyActionsProps = {
  card: Card;
  isRevealed: boolean;
  onReveal: () => void;
  onAnswer: (result: AnswerResult) => Promise<boolean>;
};

export function StudyActions({ card, isRevealed, onReveal, onAnswer }: StudyActionsProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatRelativeDay, formatStatus } = useFormat();
  const { isNarrow } = useLayout();
  const today = useToday();

  function describeOutcome(result: ReviewResult): string {
    const reviewedAt = clock.getNow().toISOString();
    const next = scheduleReview(card.progress, { result, today, reviewedAt });
    if (result === "knew" && isExtraPractice(card.progress, today)) {
      return `${formatStatus(next.box)} · ${t("study.unchanged")}`;
    }
    const when = isDue(next, today) ? t("study.againToday") : formatRelativeDay(next.dueAt, today);
    return `${formatStatus(next.box)} · ${when}`;
  }

  return (
    <View style={styles.actions}>
      <View style={styles.links}>
        {card.progress.state === "new" && (
          <Button
            variant="text"
            label={t("study.alreadyKnow")}
            onPress={() => void onAnswer("setAside")}
            style={styles.link}
          />
        )}
        {isRevealed && (
          <Button
            variant="text"
            icon={isNarrow ? undefined : "pencil"}
            label={t("word.writeSentence")}
            onPress={() => router.navigate(`/word/${card.word.id}/check`)}
            style={styles.link}
          />
        )}
      </View>
      {isRevealed ? (
        <View style={styles.answers}>
          {(["forgot", "knew"] as const).map((result) => (
            <Button
              key={result}
              variant={result === "knew" ? "success" : "danger"}
              label={t(`common.results.${result}`)}
              caption={describeOutcome(result)}
              onPress={() => void onAnswer(result)}
              style={styles.answer}
            />
          ))}
        </View>
      ) : (
        <Button label={t("study.reveal")} onPress={onReveal} style={styles.reveal} />
      )}
    </View>
  );
}

const ANSWER_HEIGHT = 60;

// Both faces reserve the same height, so that the card does not resize when it flips.
const styles = StyleSheet.create({
  actions: { gap: 6, marginTop: -6 },
  links: { flexDirection: "row", justifyContent: "space-evenly", minHeight: MIN_TOUCH_SIZE },
  link: { flexShrink: 1, paddingHorizontal: 4 },
  answers: { flexDirection: "row", gap: CARD_GAP },
  answer: { flex: 1, minHeight: ANSWER_HEIGHT },
  reveal: { minHeight: ANSWER_HEIGHT },
});
