import { setAudioModeAsync } from "expo-audio";

/** Passes every field, because iOS resets the omitted ones. */
export function setAudioMode(mode: "playback" | "recording"): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === "recording",
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  });
}
