import type { SqlConnection } from "@/database/connection";

import type { ApiClient } from "./apiClient";
import type { BackupFiles } from "./backupFiles";
import type { Clock } from "./clock";
import type { Dialogs } from "./dialogs";
import type { Haptics } from "./haptics";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Network } from "./network";
import type { Recorder } from "./recorder";
import type { RecordingFiles } from "./recordingFiles";
import type { Reminder } from "./reminder";
import type { Speech } from "./speech";
import type { TimePickerComponent } from "./TimePicker";

/** Everything that the app takes from the device. An entry point hands it to `App`. */
export interface Services {
  openConnection(): Promise<SqlConnection>;
  createId: () => string;
  /** Returns an ISO 639 code, such as `tr`. */
  getDeviceLanguage(): string;
  openSystemSettings(): Promise<void>;
  /** Null in a build without `EXPO_PUBLIC_API_URL`. */
  api: ApiClient | null;
  backupFiles: BackupFiles;
  clock: Clock;
  dialogs: Dialogs;
  haptics: Haptics;
  network: Network;
  recorder: Recorder;
  recordingFiles: RecordingFiles;
  reminder: Reminder;
  speech: Speech;
  storage: KeyValueStorage;
  TimePicker: TimePickerComponent;
}
