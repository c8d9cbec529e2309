import DateTimePicker from "@expo/ui/community/datetime-picker";
import type { ComponentType } from "react";
import { Platform } from "react-native";

import { type TimeOfDay, toInstant, toTimeOfDay } from "@/domain/timeOfDay";

export type TimePickerProps = {
  value: TimeOfDay;
  accentColor: string;
  onChange: (time: TimeOfDay) => void;
  onClose: () => void;
};

/** Mounted while open. It is a dialog on Android and an inline wheel on iOS. */
export type TimePickerComponent = ComponentType<TimePickerProps>;

// The picker takes a full date. This one has no daylight saving transition.
const REFERENCE_DATE = "2024-01-15";

export function PhoneTimePicker({ value, accentColor, onChange, onClose }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      is24Hour
      value={toInstant(REFERENCE_DATE, value)}
      accentColor={accentColor}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onChange(toTimeOfDay(date));
        if (Platform.OS === "android") {
          onClose();
        }
      }}
    />
  );
}
