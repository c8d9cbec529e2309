import { createDayActivity, type DayActivity } from "@/domain/dayActivity";
import { addLocalDays, listLocalDates, type LocalDate } from "@/domain/localDate";

import type { SqlConnection, SqlValue } from "./connection";
import { upsertRows } from "./rows";

type DayActivityRow = Omit<DayActivity, "studied" | "freezeUsed"> & {
  studied: number;
  freezeUsed: number;
};

export async function getDayActivity(connection: SqlConnection, date: LocalDate) {
  const [activity] = await selectDayActivities(connection, "WHERE date = ?", [date]);
  return activity ?? createDayActivity(date);
}

/** Returns `dayCount` entries that end with `today`, days without activity included. */
export async function listRecentDayActivities(
  connection: SqlConnection,
  today: LocalDate,
  dayCount: number
): Promise<DayActivity[]> {
  const startDate = addLocalDays(today, 1 - dayCount);
  const activities = await selectDayActivities(connection, "WHERE date BETWEEN ? AND ?", [
    startDate,
    today,
  ]);
  const activitiesByDate = new Map(activities.map((activity) => [activity.date, activity]));
  return listLocalDates(startDate, dayCount).map(
    (date) => activitiesByDate.get(date) ?? createDayActivity(date)
  );
}

export function listDayActivities(connection: SqlConnection): Promise<DayActivity[]> {
  return selectDayActivities(connection, "ORDER BY date", []);
}

/** Only studied and frozen days have a row. */
export async function saveDayActivity(connection: SqlConnection, activity: DayActivity) {
  if (activity.studied || activity.freezeUsed) {
    await upsertRows(connection, "dayActivities", [activity]);
  } else {
    await connection.runAsync("DELETE FROM dayActivities WHERE date = ?", [activity.date]);
  }
}

async function selectDayActivities(connection: SqlConnection, clauses: string, params: SqlValue[]) {
  const rows = await connection.getAllAsync<DayActivityRow>(
    `SELECT * FROM dayActivities ${clauses}`,
    params
  );
  return rows.map((row): DayActivity => ({
    ...row,
    studied: row.studied === 1,
    freezeUsed: row.freezeUsed === 1,
  }));
}
