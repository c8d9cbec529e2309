import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { deleteRecording, getRecording } from "@/database/recordings";
import { uploadRecording } from "@/stores/recordingSync";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDatabaseWrite } from "./useDatabaseWrite";
import { useDialogs } from "./useDialogs";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/** The data is null when the word has no saved recording. */
export function useSavedRecording(wordId: string) {
  return useDatabaseQuery(getQueryKey(wordId), (connection) => getRecording(connection, wordId));
}

/** Holds the audio that is recorded but not saved, and saves or deletes the word's recording. */
export function useRecordingEditor(wordId: string) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const services = useServices();
  const writeDatabase = useDatabaseWrite();
  const { requestConfirmation } = useDialogs();
  const [draft, setDraft] = useState<Uint8Array | null>(null);

  const upload = useMutation({
    mutationFn: (audio: Uint8Array) => uploadRecording(runtime, services, wordId, audio),
    async onSuccess() {
      // The draft stays on screen until the saved recording has loaded.
      await runtime.queryClient.invalidateQueries({ queryKey: getQueryKey(wordId) });
      setDraft(null);
    },
  });

  useDiscardConfirmation(draft !== null);

  function replaceDraft(audio: Uint8Array | null) {
    upload.reset();
    setDraft(audio);
  }

  function saveDraft() {
    if (draft) {
      upload.mutate(draft);
    }
  }

  /** Deletes the draft if there is one, and otherwise the saved recording. */
  async function deleteCurrentRecording() {
    const isConfirmed = await requestConfirmation({
      title: t("recording.deleteTitle"),
      message: t(draft ? "recording.discardMessage" : "recording.deleteMessage"),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed && draft) {
      replaceDraft(null);
    } else if (isConfirmed) {
      await writeDatabase((connection) => deleteRecording(connection, wordId));
    }
  }

  return {
    draft,
    replaceDraft,
    saveDraft,
    isSaving: upload.isPending,
    saveError: upload.error,
    deleteCurrentRecording,
  };
}

function getQueryKey(wordId: string) {
  return ["recording", wordId];
}
