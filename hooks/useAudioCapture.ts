import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { MAX_RECORDING_DURATION_MS, MIN_RECORDING_DURATION_MS } from "@/domain/recording";

const TICK_INTERVAL_MS = 250;

export type AudioCapture = ReturnType<typeof useAudioCapture>;

/** Records until `stopCapture` or the duration limit, and passes the audio to `onCapture`. */
export function useAudioCapture(onCapture: (audio: Uint8Array) => void) {
  const { recorder } = useServices();
  const microphone = recorder.useMicrophone();
  const [status, setStatus] = useState<"idle" | "starting" | "recording" | "stopping">("idle");
  const [elapsedMs, setElapsedMs] = useState(0);
  const [error, setError] = useState<"denied" | "tooShort" | "failed" | null>(null);

  async function startCapture() {
    setStatus("starting");
    setError(null);
    try {
      if (await recorder.requestPermission()) {
        await microphone.startRecording();
        setStatus("recording");
        return;
      }
      setError("denied");
    } catch {
      setError("failed");
    }
    setStatus("idle");
  }

  async function finishCapture(durationMs: number) {
    setStatus("stopping");
    const audio = await microphone.stopRecording().catch(() => null);
    if (durationMs < MIN_RECORDING_DURATION_MS) {
      setError("tooShort");
    } else if (audio) {
      onCapture(audio);
    } else {
      setError("failed");
    }
    setElapsedMs(0);
    setStatus("idle");
  }

  const stopAtLimit = useEffectEvent(() => finishCapture(MAX_RECORDING_DURATION_MS));
  useEffect(() => {
    if (status !== "recording") {
      return undefined;
    }
    const ticker = setInterval(() => setElapsedMs((ms) => ms + TICK_INTERVAL_MS), TICK_INTERVAL_MS);
    const limitTimer = setTimeout(() => void stopAtLimit(), MAX_RECORDING_DURATION_MS);
    return () => {
      clearInterval(ticker);
      clearTimeout(limitTimer);
    };
  }, [status]);

  return { status, elapsedMs, error, startCapture, stopCapture: () => finishCapture(elapsedMs) };
}
