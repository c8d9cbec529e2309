import { addDays } from "date-fns/addDays";

/** A clock that moves only when the test moves it. `localTime` is like `2027-01-11T09:00`. */
export function createFakeClock(localTime = "2027-01-11T09:00") {
  let now = new Date(localTime);
  const listeners = new Set<() => void>();

  /** What the system clock does at midnight and on a return to the foreground. */
  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  return {
    getNow: () => now,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners,
    advanceMs(durationMs: number) {
      now = new Date(now.getTime() + durationMs);
    },
    advanceDays(dayCount: number) {
      now = addDays(now, dayCount);
      notifyListeners();
    },
    setTime(nextLocalTime: string) {
      now = new Date(nextLocalTime);
      notifyListeners();
    },
  };
}
