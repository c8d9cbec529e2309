import { randomUUID } from "node:crypto";

import { TextInput } from "react-native";

import { createFakeApi } from "@/dev/fake-api/fakeApi";
import { createApiClient } from "@/services/apiClient";
import type { TimePickerProps } from "@/services/TimePicker";

import { createFakeClock } from "./fakes/fakeClock";
import { createFakeNetwork } from "./fakes/fakeNetwork";
import { createFakeRecorder } from "./fakes/fakeRecorder";
import { createFakeRecordingFiles } from "./fakes/fakeRecordingFiles";
import { createFakeReminder } from "./fakes/fakeReminder";
import { createFakeStorage } from "./fakes/fakeStorage";
import { openNodeConnection } from "./nodeConnection";

export type TestServices = ReturnType<typeof createTestServices>;

/** A fresh phone: real SQLite in memory, and fakes for the rest. Dialogs are confirmed. */
export function createTestServices() {
  const connection = openNodeConnection();
  const fakeApi = createFakeApi();
  return {
    connection,
    fakeApi,
    openConnection: jest.fn(async () => connection),
    createId: () => randomUUID(),
    getDeviceLanguage: jest.fn(() => "en"),
    openSystemSettings: jest.fn(async () => {}),
    api: createApiClient("http://localhost", fakeApi.fetch),
    backupFiles: { shareFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    clock: createFakeClock(),
    dialogs: { showAlert: jest.fn(), requestConfirmation: jest.fn(async () => true) },
    haptics: { playAnswerFeedback: jest.fn() },
    network: createFakeNetwork(),
    recorder: createFakeRecorder(),
    recordingFiles: createFakeRecordingFiles(),
    reminder: createFakeReminder(),
    speech: { speakText: jest.fn(async () => "spoken"), stopSpeech: jest.fn() },
    storage: createFakeStorage(),
    TimePicker: FakeTimePicker,
  };
}

function FakeTimePicker({ value, onChange }: TimePickerProps) {
  return <TextInput aria-label="Time picker" value={value} onChangeText={onChange} />;
}
