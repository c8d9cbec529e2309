import { getNewWordQuota } from "@/domain/dayActivity";
import type { LocalDate } from "@/domain/localDate";
import type { Card } from "@/domain/progress";
import type { SessionMode } from "@/domain/session";

import { listDueCards, listMostForgottenCards, listNewCards, listSoonestDueCards } from "./cards";
import type { SqlConnection } from "./connection";
import { getDayActivity } from "./dayActivities";

export type SessionOptions = { mode: SessionMode; today: LocalDate; newPerDay: number };

export async function loadSessionQueue(
  connection: SqlConnection,
  { mode, today, newPerDay }: SessionOptions
): Promise<Card[]> {
  switch (mode) {
    case "daily": {
      const quota = getNewWordQuota(await getDayActivity(connection, today), newPerDay);
      const dueCards = await listDueCards(connection, today);
      return [...dueCards, ...(await listNewCards(connection, quota))];
    }
    case "soonestDue":
      return listSoonestDueCards(connection);
    case "mostForgotten": {
      const cards = await listMostForgottenCards(connection);
      return cards.sort((left, right) => left.progress.box - right.progress.box);
    }
  }
}

/** Returns the first new card that is not in `queue`. */
export async function findReplacementCard(connection: SqlConnection, queue: Card[]) {
  const queuedWordIds = queue
    .filter((card) => card.progress.state === "new")
    .map((card) => card.word.id);
  const newCards = await listNewCards(connection, queuedWordIds.length + 1);
  return newCards.find((card) => !queuedWordIds.includes(card.word.id)) ?? null;
}
