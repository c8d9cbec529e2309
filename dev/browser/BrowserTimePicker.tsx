import { useTranslation } from "react-i18next";

import { TEXT_STYLES } from "@/constants/typography";
import type { TimePickerProps } from "@/services/TimePicker";

export function BrowserTimePicker({ value, accentColor, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  return (
    <input
      type="time"
      aria-label={t("reminder.time")}
      defaultValue={value}
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      style={{
        marginBottom: 16,
        padding: 10,
        border: `1.5px solid ${accentColor}`,
        borderRadius: 14,
        background: "none",
        color: accentColor,
        fontFamily: TEXT_STYLES.heading.fontFamily,
        fontSize: TEXT_STYLES.heading.fontSize,
      }}
    />
  );
}
