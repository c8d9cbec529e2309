import { useTranslation } from "react-i18next";

import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/empty-state/EmptyState";
import { ErrorState } from "@/components/error-state/ErrorState";
import { Header } from "@/components/header/Header";
import { Notice } from "@/components/notice/Notice";
import { Screen } from "@/components/screen/Screen";
import { SessionSummary } from "@/components/session-summary/SessionSummary";
import { StudyActions } from "@/components/study-actions/StudyActions";
import { StudyDeck } from "@/components/study-deck/StudyDeck";
import { StudyHeader } from "@/components/study-header/StudyHeader";
import { type SessionMode, summarizeSession } from "@/domain/session";
import { getStorageErrorReason } from "@/domain/storageError";
import { goBack } from "@/hooks/goBack";
import { useStudySession } from "@/hooks/useStudySession";

export function StudySession({ mode }: { mode: SessionMode }) {
  const { t } = useTranslation();
  const { session, isRevealed, error, loadQueue, revealCard, answerCard, undoLastAnswer } =
    useStudySession(mode);

  if (!session) {
    return error === null ? null : (
      <Screen header={<Header />}>
        <ErrorState title={t("errors.loadTitle")} error={error} onRetry={() => void loadQueue()} />
      </Screen>
    );
  }

  const errorNotice = error !== null && (
    <Notice tone="danger" message={t(`errors.notSaved.${getStorageErrorReason(error)}`)} />
  );
  const [card] = session.queue;
  if (card) {
    return (
      <Screen
        header={<StudyHeader session={session} onUndo={() => void undoLastAnswer()} />}
        footer={
          <>
            {errorNotice}
            <StudyActions
              card={card}
              isRevealed={isRevealed}
              onReveal={revealCard}
              onAnswer={answerCard}
            />
          </>
        }
      >
        <StudyDeck
          session={session}
          isRevealed={isRevealed}
          onReveal={revealCard}
          onAnswer={answerCard}
        />
      </Screen>
    );
  }

  if (session.steps.length === 0) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          title={t("study.emptyTitle")}
          message={t("study.emptyMessage")}
          action={{ label: t("common.done"), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          {errorNotice}
          <Button
            variant="text"
            icon="undo"
            label={t("study.undo")}
            onPress={() => void undoLastAnswer()}
          />
          <Button label={t("common.done")} onPress={goBack} />
        </>
      }
    >
      <SessionSummary summary={summarizeSession(session)} />
    </Screen>
  );
}
