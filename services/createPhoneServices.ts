import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";

import { createApiClient } from "./apiClient";
import { phoneBackupFiles } from "./backupFiles";
import { systemClock } from "./clock";
import { phoneDialogs } from "./dialogs";
import { phoneHaptics } from "./haptics";
import { createPhoneNetwork } from "./network";
import { phoneRecorder } from "./recorder";
import { phoneRecordingFiles } from "./recordingFiles";
import { createPhoneReminder } from "./reminder";
import type { Services } from "./services";
import { createPhoneSpeech } from "./speech";
import { PhoneTimePicker } from "./TimePicker";

export function createPhoneServices(apiUrl: string | undefined): Services {
  return {
    openConnection: () => openDatabaseAsync("beskutu.db"),
    createId: randomUUID,
    getDeviceLanguage: () => getLocales()[0].languageCode ?? "en",
    openSystemSettings: () => Linking.openSettings(),
    api: apiUrl ? createApiClient(apiUrl) : null,
    backupFiles: phoneBackupFiles,
    clock: systemClock,
    dialogs: phoneDialogs,
    haptics: phoneHaptics,
    network: createPhoneNetwork(),
    recorder: phoneRecorder,
    recordingFiles: phoneRecordingFiles,
    reminder: createPhoneReminder(AsyncStorage, systemClock),
    speech: createPhoneSpeech(),
    storage: AsyncStorage,
    TimePicker: PhoneTimePicker,
  };
}
