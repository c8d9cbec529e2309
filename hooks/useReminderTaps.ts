import { router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";

/**
 * Opens Study when a reminder is tapped. `isReady` must wait for the navigator, so that a cold
 * start has Home below Study.
 */
export function useReminderTaps(isReady: boolean): void {
  const { reminder, createId } = useServices();
  useEffect(() => {
    // A new key replaces a session or summary that is still open from an earlier day.
    const openStudy = () =>
      router.navigate({ pathname: "/study", params: { sessionKey: createId() } });
    return isReady ? reminder.subscribeToTaps(openStudy) : undefined;
  }, [isReady, reminder, createId]);
}
