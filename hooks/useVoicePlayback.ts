import { useEffect, useRef, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Recording } from "@/domain/recording";
import { isRateLimited, isRecordingMissing } from "@/services/apiErrors";
import { loadRecordingAudio } from "@/stores/recordingSync";

import { useSpeech } from "./useSpeech";

/** A draft, a saved recording or neither. */
type AudioSource = Uint8Array | Recording | null;

export type Voice = "device" | "own";
export type PlaybackError = "notDownloaded" | "rateLimited" | "missing" | "failed";
export type VoicePlayback = ReturnType<typeof useVoicePlayback>;

/** Plays `english` in the device voice, and `source` in the learner's own. */
export function useVoicePlayback(english: string, source: AudioSource) {
  const { api, network, recorder, recordingFiles } = useServices();
  const { speakText, stopSpeech } = useSpeech();
  const [playingVoice, setPlayingVoice] = useState<Voice | null>(null);
  const [failure, setFailure] = useState<{ source: AudioSource; error: PlaybackError } | null>(
    null
  );
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function playOwnVoice(signal: AbortSignal) {
    const setError = (error: PlaybackError) => setFailure({ source, error });
    try {
      const audio =
        source && "url" in source
          ? await loadRecordingAudio(recordingFiles, network.isOnline() ? api : null, source)
          : source;
      if (audio) {
        await recorder.playAudio(audio, signal).catch(() => setError("failed"));
      } else {
        setError("notDownloaded");
      }
    } catch (loadError) {
      setError(toPlaybackError(loadError));
    }
  }

  /** Plays `voices` in turn. */
  async function playVoices(voices: Voice[]) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailure(null);
    for (const voice of voices) {
      if (!signal.aborted) {
        setPlayingVoice(voice);
        await (voice === "device" ? speakText(english) : playOwnVoice(signal));
      }
    }
    setPlayingVoice(null);
  }

  return {
    playingVoice,
    // An error ends with the recording that it is about.
    error: failure?.source === source ? failure.error : null,
    playVoices,
    stopPlayback: () => {
      controllerRef.current?.abort();
      stopSpeech();
    },
  };
}

function toPlaybackError(loadError: unknown): PlaybackError {
  if (isRateLimited(loadError)) {
    return "rateLimited";
  }
  return isRecordingMissing(loadError) ? "missing" : "notDownloaded";
}
