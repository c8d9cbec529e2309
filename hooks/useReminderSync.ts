import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { getDayActivity } from "@/database/dayActivities";
import { syncReminder } from "@/stores/reminderSync";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSetting } from "./useSettings";
import { useToday } from "./useToday";

/** Keeps the scheduled reminder in line with the settings and today's activity. Mount it once. */
export function useReminderSync(): void {
  const services = useServices();
  const runtime = useRuntime();
  const { t, i18n } = useTranslation();
  const today = useToday();
  const reminderOn = useSetting("reminderOn");
  const reminderTime = useSetting("reminderTime");
  const { data: isStudiedToday } = useDatabaseQuery(
    ["isStudied", today],
    async (connection) => (await getDayActivity(connection, today)).studied
  );

  const runSync = useEffectEvent(() => {
    services.reminder.setText(t("reminder.notification", { returnObjects: true }));
    // The next return to the foreground repeats a failed sync.
    syncReminder(runtime, services).catch((error: unknown) =>
      console.warn("Reminder sync failed", error)
    );
  });

  useEffect(() => runSync(), [reminderOn, reminderTime, isStudiedToday, i18n.language]);
  useEffect(() => services.clock.subscribe(runSync), [services]);
}
