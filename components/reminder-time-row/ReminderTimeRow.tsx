import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/list-row/ListRow";
import { Pill } from "@/components/pill/Pill";
import { useServices } from "@/contexts/ServicesContext";
import { useColors } from "@/hooks/useColors";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";

export function ReminderTimeRow() {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const colors = useColors();
  const reminderTime = useSetting("reminderTime");
  const updateSettings = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <ListRow
        icon="clock"
        title={t("reminder.time")}
        label={`${t("reminder.time")}, ${reminderTime}`}
        aria-expanded={isPickerOpen}
        trailing={<Pill text={reminderTime} font="semibold" color="accent" />}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <TimePicker
          value={reminderTime}
          accentColor={colors.accent}
          onChange={(time) => void updateSettings({ reminderTime: time })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
