import * as Notifications from "expo-notifications";
import pLimit from "p-limit";

import type { LocalDate } from "@/domain/localDate";
import {
  EMPTY_REMINDER_RECORD,
  planReminders,
  type ReminderRecord,
  reminderRecordSchema,
  type ReminderRequest,
} from "@/domain/reminderPlan";
import { parseTimeOfDay, type TimeOfDay, toInstant } from "@/domain/timeOfDay";

import type { Clock } from "./clock";
import { type KeyValueStorage, readJsonItem } from "./keyValueStorage";

export type ReminderText = { title: string; body: string; channelName: string };

export interface Reminder {
  /** Sets the text of the notifications that later calls schedule. */
  setText(text: ReminderText): void;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Leaves one reminder a day at `time`, and no second one on a day that already had one. */
  schedule(time: TimeOfDay): Promise<void>;
  /** Skips today's reminder and keeps those of the following days, at `time` if it is given. */
  cancelToday(time?: TimeOfDay): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls `listener` when the learner taps a reminder, also one that launched the app. */
  subscribeToTaps(listener: () => void): () => void;
}

const CHANNEL_ID = "reminder";
const STORAGE_KEY = "reminder";

export function createPhoneReminder(storage: KeyValueStorage, clock: Clock): Reminder {
  const enqueue = pLimit(1);
  let text: ReminderText = { title: "", body: "", channelName: CHANNEL_ID };
  let lastRecord: ReminderRecord | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function readRecord() {
    const json = lastRecord ?? (await readJsonItem(storage, STORAGE_KEY));
    return reminderRecordSchema.catch(EMPTY_REMINDER_RECORD).parse(json);
  }

  async function saveRecord(record: ReminderRecord) {
    lastRecord = record;
    // On a full disk the notifications are still scheduled, and `lastRecord` serves until exit.
    await storage.setItem(STORAGE_KEY, JSON.stringify(record)).catch(() => {});
  }

  async function applyRequest(request: ReminderRequest) {
    const { record, dates } = planReminders(await readRecord(), request, clock.getNow());
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (request.time !== null) {
      await createChannel(text);
      await (dates
        ? scheduleDatedNotifications(text, dates, request.time)
        : scheduleDailyNotification(text, request.time));
    }
    await saveRecord(record);
  }

  return {
    setText(nextText) {
      text = nextText;
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await createChannel(text);
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    schedule: (time) => enqueue(() => applyRequest({ time, skipsToday: false })),
    cancelToday: (time) =>
      enqueue(async () =>
        applyRequest({ time: time ?? (await readRecord()).time, skipsToday: true })
      ),
    cancelAll: () => enqueue(() => applyRequest({ time: null, skipsToday: false })),
    subscribeToTaps(listener) {
      function handleResponse() {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      if (Notifications.getLastNotificationResponse()) {
        handleResponse();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

/** Does nothing on iOS. */
function createChannel({ channelName }: ReminderText) {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleDailyNotification({ title, body }: ReminderText, time: TimeOfDay) {
  await Notifications.scheduleNotificationAsync({
    identifier: "reminder-daily",
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      ...parseTimeOfDay(time),
    },
  });
}

async function scheduleDatedNotifications(
  { title, body }: ReminderText,
  dates: LocalDate[],
  time: TimeOfDay
) {
  for (const date of dates) {
    await Notifications.scheduleNotificationAsync({
      identifier: `reminder-${date}`,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        channelId: CHANNEL_ID,
        date: toInstant(date, time),
      },
    });
  }
}
