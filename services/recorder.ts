import {
  createAudioPlayer,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from "expo-audio";
import { File, Paths } from "expo-file-system";
import { useEffect } from "react";

import { setAudioMode } from "./audioMode";

export interface Microphone {
  /** Speech and playback end a recording on iOS, because they reset the audio mode. */
  startRecording(): Promise<void>;
  /** Resolves to the recorded audio, and keeps no file. */
  stopRecording(): Promise<Uint8Array>;
}

export interface Recorder {
  requestPermission(): Promise<boolean>;
  /** A hook, because expo-audio documents no other way to create a recorder. Unmounting ends a recording. */
  useMicrophone(): Microphone;
  /** Resolves when the audio ends or `signal` aborts. */
  playAudio(audio: Uint8Array, signal: AbortSignal): Promise<void>;
}

// HIGH_QUALITY is the preset that is AAC on both platforms. Ten seconds take about 80 KB.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

export const phoneRecorder: Recorder = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useMicrophone: usePhoneMicrophone,
  playAudio,
};

function usePhoneMicrophone(): Microphone {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  // Unmounting releases the recorder but not the mode. After a failure, the next playback sets it.
  useEffect(() => () => void setAudioMode("playback").catch(() => {}), []);

  return {
    async startRecording() {
      try {
        await setAudioMode("recording");
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        await setAudioMode("playback");
        throw error;
      }
    },
    async stopRecording() {
      try {
        await recorder.stop();
        return await readAndDeleteFile(recorder.uri);
      } finally {
        await setAudioMode("playback");
      }
    },
  };
}

/** Reads the file at `uri` and deletes it. */
async function readAndDeleteFile(uri: string | null): Promise<Uint8Array> {
  if (!uri) {
    throw new Error("The recorder has no file uri");
  }
  const file = new File(uri);
  const audio = await file.bytes();
  file.delete();
  if (audio.length === 0) {
    throw new Error(`The recording at ${uri} is empty`);
  }
  return audio;
}

async function playAudio(audio: Uint8Array, signal: AbortSignal): Promise<void> {
  await setAudioMode("playback");
  if (signal.aborted) {
    return;
  }
  const file = new File(Paths.cache, "playback.m4a");
  file.write(audio);
  // Otherwise iOS deactivates the audio session 100 ms after the end, under whatever starts next.
  const player = createAudioPlayer(file.uri, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener("abort", () => resolve());
      player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
        if (error) {
          reject(new Error(`Playback failed: ${error}`));
        } else if (didJustFinish) {
          resolve();
        }
      });
      player.play();
    });
  } finally {
    player.pause();
    // On Android, `remove` only unregisters the player and `release` only frees it.
    player.remove();
    player.release();
    file.delete();
  }
}
