import { useEffect, useRef } from "react";

import type { Microphone, Recorder } from "@/services/recorder";

/** Records in the browser's own format, which only the fake API accepts. */
export const browserRecorder: Recorder = {
  async requestPermission() {
    try {
      closeStream(await openStream());
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === "NotAllowedError") {
        return false;
      }
      throw error;
    }
  },
  useMicrophone: useBrowserMicrophone,
  async playAudio(audio, signal) {
    if (signal.aborted) {
      return;
    }
    const player = new Audio(URL.createObjectURL(new Blob([new Uint8Array(audio)])));
    try {
      await new Promise((resolve, reject) => {
        signal.addEventListener("abort", resolve);
        player.addEventListener("ended", resolve);
        player.play().catch(reject);
      });
    } finally {
      player.pause();
      URL.revokeObjectURL(player.src);
    }
  },
};

function useBrowserMicrophone(): Microphone {
  const recorderRef = useRef<MediaRecorder>(null);

  useEffect(() => () => closeStream(recorderRef.current?.stream), []);

  return {
    async startRecording() {
      recorderRef.current = new MediaRecorder(await openStream());
      recorderRef.current.start();
    },
    async stopRecording() {
      const recorder = recorderRef.current;
      if (recorder?.state !== "recording") {
        throw new Error("stopRecording requires a running recording");
      }
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.addEventListener("dataavailable", resolve);
        recorder.stop();
      });
      closeStream(recorder.stream);
      return new Uint8Array(await data.arrayBuffer());
    },
  };
}

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function closeStream(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach((track) => track.stop());
}
