import type { ReminderText } from "@/services/reminder";

/** Records its calls. Set `isPermitted` to false to deny or revoke the permission. */
export function createFakeReminder() {
  const tapListeners = new Set<() => void>();
  const reminder = {
    isPermitted: true,
    calls: [] as string[],
    text: null as ReminderText | null,
    setText(text: ReminderText) {
      reminder.text = text;
    },
    hasPermission: async () => reminder.isPermitted,
    async requestPermission() {
      reminder.calls.push("requestPermission");
      return reminder.isPermitted;
    },
    schedule: async (time: string) => void reminder.calls.push(`schedule ${time}`),
    cancelToday: async () => void reminder.calls.push("cancelToday"),
    cancelAll: async () => void reminder.calls.push("cancelAll"),
    subscribeToTaps(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };
  return reminder;
}
