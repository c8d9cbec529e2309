import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/button/Button";
import { Disclosure } from "@/components/disclosure/Disclosure";
import { Header } from "@/components/header/Header";
import { IconButton } from "@/components/icon-button/IconButton";
import { QueryView } from "@/components/query-view/QueryView";
import { RequestNotice } from "@/components/request-notice/RequestNotice";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Surface } from "@/components/surface/Surface";
import { WordPrompt } from "@/components/word-prompt/WordPrompt";
import type { Word } from "@/domain/word";
import { useAiAvailability } from "@/hooks/useAiAvailability";
import { useAudioCapture } from "@/hooks/useAudioCapture";
import { useFormat } from "@/hooks/useFormat";
import { useRecordingEditor, useSavedRecording } from "@/hooks/useRecording";
import { useVoicePlayback } from "@/hooks/useVoicePlayback";

import { AudioNotice } from "./AudioNotice";
import { RecordButton } from "./RecordButton";
import { VoiceList } from "./VoiceList";

export function RecordingView({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const isAvailable = useAiAvailability() === "available";
  const savedQuery = useSavedRecording(word.id);
  const editor = useRecordingEditor(word.id);
  const source = editor.draft ?? savedQuery.data ?? null;
  const scrollRef = useRef<ScrollView>(null);
  const capture = useAudioCapture((audio) => {
    editor.replaceDraft(audio);
    // On a small phone, the rows that play it are below the visible area.
    scrollRef.current?.scrollToEnd();
  });
  const playback = useVoicePlayback(word.english, source);
  const isCapturing = capture.status !== "idle";
  const isPlaying = playback.playingVoice !== null;

  function describeRecording(): string | null {
    if (editor.draft) {
      return t("recording.unsaved");
    }
    if (savedQuery.data) {
      const date = formatInstant(savedQuery.data.createdAt, "day");
      return t("recording.savedOn", { date });
    }
    return null;
  }

  const deleteButton = source && (
    <IconButton
      icon="delete"
      label={t("recording.delete")}
      disabled={isCapturing || isPlaying || editor.isSaving}
      onPress={() => void editor.deleteCurrentRecording()}
      style={styles.deleteButton}
    />
  );
  const footer = (
    <>
      {!isCapturing && <AudioNotice capture={capture} playback={playback} />}
      <RequestNotice
        error={editor.saveError}
        failureMessage={t("recording.saveFailed")}
        onRetry={isCapturing ? undefined : editor.saveDraft}
      />
      {isAvailable && editor.saveError === null && <Disclosure text={t("recording.disclosure")} />}
      <Button
        label={t("recording.save")}
        disabled={!editor.draft || !isAvailable || isCapturing}
        isLoading={editor.isSaving}
        onPress={editor.saveDraft}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t("recording.title")} trailing={deleteButton} />}
      footer={footer}
    >
      <QueryView query={savedQuery}>
        {() => (
          <ScrollContent ref={scrollRef}>
            <Surface style={styles.card}>
              <WordPrompt word={word} isCentered />
              <RecordButton
                capture={capture}
                hasRecording={source !== null}
                disabled={isPlaying || editor.isSaving}
              />
            </Surface>
            <VoiceList
              playback={playback}
              recordingStatus={describeRecording()}
              disabled={isCapturing}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-evenly" },
  deleteButton: { marginRight: -10 },
});
