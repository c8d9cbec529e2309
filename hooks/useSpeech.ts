import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";

import { useDialogs } from "./useDialogs";

export function useSpeech() {
  const { speech } = useServices();
  const { settingsStore } = useRuntime();
  const { showAlert } = useDialogs();
  const { t } = useTranslation();
  const [utteranceCount, setUtteranceCount] = useState(0);
  const isSpeaking = utteranceCount > 0;

  async function speakText(text: string) {
    setUtteranceCount((count) => count + 1);
    const result = await speech.speakText(text, settingsStore.getState().settings.speechRate);
    setUtteranceCount((count) => count - 1);
    if (result !== "spoken") {
      showAlert(t(`speech.${result}.title`), t(`speech.${result}.message`));
    }
  }

  function stopSpeech() {
    if (isSpeaking) {
      speech.stopSpeech();
    }
  }

  const stopOnUnmount = useEffectEvent(stopSpeech);
  useEffect(() => () => stopOnUnmount(), []);

  return { speakText, stopSpeech, isSpeaking };
}
