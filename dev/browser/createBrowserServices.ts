import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";

import { systemClock } from "@/services/clock";
import type { Services } from "@/services/services";

import { browserBackupFiles } from "./browserBackupFiles";
import { browserRecorder } from "./browserRecorder";
import { browserRecordingFiles } from "./browserRecordingFiles";
import { createBrowserReminder } from "./browserReminder";
import { browserSpeech } from "./browserSpeech";
import { BrowserTimePicker } from "./BrowserTimePicker";

/** Working stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(): Services {
  // react-native-web ignores `thumbColor` on a switch that is on, and does not grow a multiline
  // input with its text.
  const style = document.createElement("style");
  style.textContent = `
    div:has(+ input[role=switch]) { background-color: white !important; }
    textarea { field-sizing: content; }`;
  document.head.append(style);

  return {
    openConnection: () => openDatabaseAsync("beskutu.db"),
    createId: randomUUID,
    getDeviceLanguage: () => new Intl.Locale(navigator.language).language,
    openSystemSettings: async () => alert("A phone opens its system settings here."),
    api: null,
    backupFiles: browserBackupFiles,
    clock: systemClock,
    dialogs: {
      showAlert: ({ title, message }) => alert(`${title}\n\n${message}`),
      requestConfirmation: async ({ title, message }) => confirm(`${title}\n\n${message}`),
    },
    haptics: { playAnswerFeedback: () => navigator.vibrate?.(10) },
    network: {
      isOnline: () => navigator.onLine,
      subscribe(listener) {
        const controller = new AbortController();
        addEventListener("online", listener, controller);
        addEventListener("offline", listener, controller);
        return () => controller.abort();
      },
    },
    recorder: browserRecorder,
    recordingFiles: browserRecordingFiles,
    reminder: createBrowserReminder(),
    speech: browserSpeech,
    storage: AsyncStorage,
    TimePicker: BrowserTimePicker,
  };
}
