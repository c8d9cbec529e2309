import { addLocalDays, type LocalDate } from "@/domain/localDate";

// The Swedish locale formats a date as YYYY-MM-DD.
const istanbulDateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone: "Europe/Istanbul" });

export function toServerDate(instant: Date): LocalDate {
  return istanbulDateFormat.format(instant);
}

/** Limits `localDate` to one day either side of `serverDate`, which covers every time zone. */
export function clampLocalDate(localDate: LocalDate | undefined, serverDate: LocalDate): LocalDate {
  if (localDate === undefined || localDate === serverDate) {
    return serverDate;
  }
  return addLocalDays(serverDate, localDate < serverDate ? -1 : 1);
}
