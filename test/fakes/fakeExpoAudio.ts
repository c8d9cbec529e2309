import type { AudioMode, AudioStatus, RecordingOptions } from "expo-audio";
import { File, Paths } from "expo-file-system";

/** Copies the rules of expo-audio 57's native code. Where the platforms differ, the stricter wins. */
export function createFakeExpoAudio() {
  const device = {
    mode: {} as Partial<AudioMode>,
    options: null as RecordingOptions | null,
    /** What the microphone hears. */
    input: Uint8Array.of(1, 2, 3),
    recorderState: "idle" as "idle" | "prepared" | "recording",
    players: [] as ReturnType<typeof createFakePlayer>[],
  };

  const recorder = {
    uri: null as string | null,
    async prepareToRecordAsync() {
      await Promise.resolve();
      if (device.recorderState !== "idle") {
        throw new Error("The recorder is already prepared");
      }
      const file = new File(Paths.cache, "recording.m4a");
      file.write(new Uint8Array());
      recorder.uri = file.uri;
      device.recorderState = "prepared";
    },
    record() {
      if (!device.mode.allowsRecording) {
        throw new Error("The audio mode does not allow recording");
      }
      // An unprepared recorder does nothing.
      if (device.recorderState === "prepared") {
        device.recorderState = "recording";
      }
    },
    async stop() {
      if (device.recorderState === "recording") {
        new File(recorder.uri).write(device.input);
      }
      device.recorderState = "idle";
    },
  };

  return {
    device,
    recorder,
    async setAudioModeAsync(mode: Partial<AudioMode>) {
      if (mode.allowsRecording && !mode.playsInSilentMode) {
        throw new Error("allowsRecording requires playsInSilentMode");
      }
      // The omitted fields are reset.
      device.mode = mode;
    },
    useAudioRecorder(options: RecordingOptions) {
      device.options = options;
      return recorder;
    },
    createAudioPlayer(uri: string) {
      const player = createFakePlayer(new File(uri).bytesSync());
      device.players.push(player);
      return player;
    },
  };
}

function createFakePlayer(audio: Uint8Array) {
  const listeners: ((status: Partial<AudioStatus>) => void)[] = [];
  const player = {
    audio,
    isPlaying: false,
    isRegistered: true,
    isReleased: false,
    addListener: (_event: string, listener: (typeof listeners)[number]) => listeners.push(listener),
    emitStatus: (status: Partial<AudioStatus>) => listeners.forEach((listener) => listener(status)),
    play: () => void (player.isPlaying = true),
    pause: () => void (player.isPlaying = false),
    remove() {
      if (player.isReleased) {
        throw new Error("The player was already released");
      }
      player.isRegistered = false;
    },
    release: () => void (player.isReleased = true),
  };
  return player;
}
