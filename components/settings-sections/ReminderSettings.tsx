import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { ReminderDeniedNotice } from "@/components/reminder-denied-notice/ReminderDeniedNotice";
import { ReminderTimeRow } from "@/components/reminder-time-row/ReminderTimeRow";
import { Section } from "@/components/section/Section";
import { Toggle } from "@/components/toggle/Toggle";
import { useReminderToggle } from "@/hooks/useReminderToggle";

export function ReminderSettings() {
  const { t } = useTranslation();
  const { isReminderOn, setReminderOn } = useReminderToggle();
  const title = t("reminder.toggle");
  return (
    <Section label={t("settings.reminder")}>
      <ListSurface>
        <ListRow
          icon="bell"
          title={title}
          subtitle={t("reminder.toggleHint")}
          trailing={
            <Toggle
              label={title}
              value={isReminderOn}
              onChange={(isOn) => void setReminderOn(isOn)}
            />
          }
        />
        {isReminderOn && <ReminderTimeRow />}
      </ListSurface>
      <ReminderDeniedNotice />
    </Section>
  );
}
