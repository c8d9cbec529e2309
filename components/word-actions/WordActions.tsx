import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import type { Card } from "@/domain/progress";
import { isDue } from "@/domain/scheduler";
import { useToday } from "@/hooks/useToday";
import { useWordActions } from "@/hooks/useWordActions";

export function WordActions({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { toggleSetAside, resetWord, deleteWord } = useWordActions(card);
  const { word, progress } = card;
  const isOwn = word.source === "own";
  const today = useToday();
  const canReset = progress.reviews > 0 && !(progress.box === 1 && isDue(progress, today));
  const toggleName = progress.state === "setAside" ? "restore" : "setAside";
  return (
    <ListSurface>
      <ListRow
        icon="pencil"
        title={t("word.writeSentence")}
        onPress={() => router.navigate(`/word/${word.id}/check`)}
      />
      {isOwn && (
        <ListRow
          icon="edit"
          title={t("word.edit")}
          onPress={() => router.navigate(`/word/${word.id}/edit`)}
        />
      )}
      {canReset && (
        <ListRow icon="reset" title={t("word.reset")} onPress={() => void resetWord()} />
      )}
      <ListRow
        icon={toggleName}
        title={t(`word.${toggleName}`)}
        onPress={() => void toggleSetAside()}
      />
      {isOwn && (
        <ListRow
          icon="delete"
          title={t("word.delete")}
          isDestructive
          onPress={() => void deleteWord()}
        />
      )}
    </ListSurface>
  );
}
