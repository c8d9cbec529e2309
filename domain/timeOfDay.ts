import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import type { LocalDate } from "./localDate";

export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** A 24-hour `HH:mm` wall-clock time. */
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, "HH:mm");
}

export function toInstant(date: LocalDate, time: TimeOfDay): Date {
  return parseISO(`${date}T${time}`);
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
