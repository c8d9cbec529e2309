import { z } from "zod";

import {
  addLocalDays,
  listLocalDates,
  type LocalDate,
  localDateSchema,
  toLocalDate,
} from "./localDate";
import { type TimeOfDay, timeOfDaySchema, toInstant } from "./timeOfDay";

/** iOS keeps 64 pending notifications. */
const DATED_REMINDER_COUNT = 60;

/** What was last handed to the operating system, which does not report its deliveries. */
export const reminderRecordSchema = z.object({
  /** Null while the reminder is off. */
  time: timeOfDaySchema.nullable(),
  /** The first date on which a reminder at `time` is delivered. */
  firstDate: localDateSchema.nullable(),
  /** The last date on which an earlier plan delivered a reminder. */
  deliveredDate: localDateSchema.nullable(),
});
export type ReminderRecord = z.infer<typeof reminderRecordSchema>;

export const EMPTY_REMINDER_RECORD: ReminderRecord = {
  time: null,
  firstDate: null,
  deliveredDate: null,
};

export type ReminderRequest = { time: TimeOfDay | null; skipsToday: boolean };

export type ReminderPlan = {
  record: ReminderRecord;
  /** One notification for each of these dates. Null stands for one repeating notification. */
  dates: LocalDate[] | null;
};

/** Plans at most one reminder a date, and none today if `skipsToday` is set. */
export function planReminders(
  previous: ReminderRecord,
  { time, skipsToday }: ReminderRequest,
  now: Date
): ReminderPlan {
  const today = toLocalDate(now);
  const tomorrow = addLocalDays(today, 1);
  const deliveredDate = wasDeliveredToday(previous, now) ? today : previous.deliveredDate;
  if (time === null) {
    return { record: { time, firstDate: null, deliveredDate }, dates: [] };
  }

  const hasTimePassed = toInstant(today, time) <= now;
  // A repeating trigger cannot skip a day that is still ahead of it.
  const needsDatedReminders = !hasTimePassed && (skipsToday || deliveredDate === today);
  const firstDate = hasTimePassed || needsDatedReminders ? tomorrow : today;
  return {
    record: { time, firstDate, deliveredDate },
    dates: needsDatedReminders ? listLocalDates(tomorrow, DATED_REMINDER_COUNT) : null,
  };
}

function wasDeliveredToday({ time, firstDate }: ReminderRecord, now: Date): boolean {
  const today = toLocalDate(now);
  return time !== null && firstDate !== null && firstDate <= today && toInstant(today, time) <= now;
}
