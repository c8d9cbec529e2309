import pLimit from "p-limit";

import { getDayActivity } from "@/database/dayActivities";
import { toLocalDate } from "@/domain/localDate";
import type { Services } from "@/services/services";

import type { Runtime } from "./runtime";

// A sync makes several calls, which must not interleave with those of the next one.
const enqueue = pLimit(1);

/** Schedules what the current settings and today's activity ask for. It is idempotent. */
export function syncReminder(
  { database, settingsStore }: Pick<Runtime, "database" | "settingsStore">,
  { clock, reminder }: Pick<Services, "clock" | "reminder">
): Promise<void> {
  return enqueue(async () => {
    const { settings, updateSettings } = settingsStore.getState();
    const hasPermission = await reminder.hasPermission();
    if (hasPermission && settings.isReminderDenied) {
      await updateSettings({ isReminderDenied: false });
    } else if (!hasPermission && settings.reminderOn) {
      await updateSettings({ isReminderDenied: true, reminderOn: false });
    }
    if (!hasPermission || !settings.reminderOn) {
      return reminder.cancelAll();
    }

    const today = toLocalDate(clock.getNow());
    const { studied } = await database.read((connection) => getDayActivity(connection, today));
    const time = settings.reminderTime;
    await (studied ? reminder.cancelToday(time) : reminder.schedule(time));
  });
}
