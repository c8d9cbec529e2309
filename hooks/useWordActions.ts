import { useTranslation } from "react-i18next";

import { deleteOwnWord } from "@/database/ownWords";
import { updateProgress } from "@/database/progress";
import { type Card, resetToFirstBox, restoreFromSetAside, setAside } from "@/domain/progress";

import { goBack } from "./goBack";
import { useDatabaseWrite } from "./useDatabaseWrite";
import { useDialogs } from "./useDialogs";
import { useToday } from "./useToday";

export function useWordActions({ word, progress }: Card) {
  const { t } = useTranslation();
  const today = useToday();
  const writeDatabase = useDatabaseWrite();
  const { requestConfirmation } = useDialogs();

  async function toggleSetAside() {
    const update = progress.state === "setAside" ? restoreFromSetAside : setAside;
    await writeDatabase((connection) => updateProgress(connection, word.id, update));
  }

  async function resetWord() {
    const isConfirmed =
      progress.box === 1 ||
      (await requestConfirmation({
        title: t("word.resetTitle", { english: word.english }),
        message: t("word.resetMessage"),
        confirmLabel: t("word.reset"),
      }));
    if (!isConfirmed) {
      return;
    }
    await writeDatabase((connection) =>
      updateProgress(connection, word.id, (stored) => resetToFirstBox(stored, today))
    );
  }

  async function deleteWord() {
    const isConfirmed = await requestConfirmation({
      title: t("word.deleteTitle", { english: word.english }),
      message: t("word.deleteMessage"),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed && (await writeDatabase((connection) => deleteOwnWord(connection, word.id)))) {
      goBack();
    }
  }

  return { toggleSetAside, resetWord, deleteWord };
}
