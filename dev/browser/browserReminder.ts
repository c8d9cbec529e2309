import { toLocalDate } from "@/domain/localDate";
import { toInstant } from "@/domain/timeOfDay";
import type { Reminder, ReminderText } from "@/services/reminder";

/** Shows today's reminder as a dialog while the tab is open. Accepting the dialog is a tap. */
export function createBrowserReminder(): Reminder {
  let text: ReminderText | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tapListeners = new Set<() => void>();

  function showReminder() {
    if (confirm(`${text?.title}\n\n${text?.body}`)) {
      tapListeners.forEach((listener) => listener());
    }
  }

  return {
    setText(nextText) {
      text = nextText;
    },
    hasPermission: async () => true,
    requestPermission: async () => true,
    async schedule(time) {
      clearTimeout(timer);
      const delayMs = toInstant(toLocalDate(new Date()), time).getTime() - Date.now();
      timer = delayMs > 0 ? setTimeout(showReminder, delayMs) : undefined;
    },
    cancelToday: async () => clearTimeout(timer),
    cancelAll: async () => clearTimeout(timer),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
