import { getAvailableVoicesAsync, speak, stop, type Voice } from "expo-speech";
import { Platform } from "react-native";

import { setAudioMode } from "./audioMode";

export type SpeechResult = "spoken" | "noEnglishVoice" | "failed";

export interface Speech {
  /** Interrupts the current utterance. Resolves when this one ends or is interrupted. */
  speakText(text: string, rate: number): Promise<SpeechResult>;
}

// Android answers only after its engine has initialized, which may never happen.
const VOICE_LIST_TIMEOUT_MS = 5000;

export function createPhoneSpeech(): Speech {
  let voiceLookup = findEnglishVoice();

  return {
    async speakText(text, rate) {
      // A missing voice is looked up again, because the learner may have installed one since.
      const voice = (await voiceLookup) ?? (await (voiceLookup = findEnglishVoice()));
      if (!voice) {
        return "noEnglishVoice";
      }
      try {
        await setAudioMode("playback");
        await stop();
        await speakWithVoice(text, rate, voice);
        return "spoken";
      } catch {
        return "failed";
      }
    },
  };
}

async function findEnglishVoice(): Promise<Voice | null> {
  const voices = await new Promise<Voice[]>((resolve) => {
    const timer = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
  const offlineVoices = voices.filter((voice) => !voice.identifier.includes("network"));
  return (
    offlineVoices.find((voice) => /^en[-_]US/i.test(voice.language)) ??
    offlineVoices.find((voice) => /^en([-_]|$)/i.test(voice.language)) ??
    null
  );
}

function speakWithVoice(text: string, rate: number, voice: Voice): Promise<void> {
  // Android does not parse a region and would fall back to the device language. iOS reports no
  // error for an unknown voice identifier.
  const voiceOptions =
    Platform.OS === "android" ? { language: "en", voice: voice.identifier } : { language: "en-US" };
  return new Promise((resolve, reject) => {
    speak(text, { ...voiceOptions, rate, onDone: resolve, onStopped: resolve, onError: reject });
  });
}
