import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";

import { useSetting, useUpdateSettings } from "./useSettings";

export function useReminderToggle() {
  const { reminder } = useServices();
  const reminderOn = useSetting("reminderOn");
  const updateSettings = useUpdateSettings();
  const [isRequesting, setIsRequesting] = useState(false);

  /** Requests the permission when turning on. Resolves to whether the reminder is on. */
  async function setReminderOn(isOn: boolean): Promise<boolean> {
    setIsRequesting(isOn);
    const isGranted = isOn && (await reminder.requestPermission().catch(() => false));
    await updateSettings({ reminderOn: isGranted, isReminderDenied: isOn && !isGranted });
    setIsRequesting(false);
    return isGranted;
  }

  return { isReminderOn: reminderOn || isRequesting, isRequesting, setReminderOn };
}
