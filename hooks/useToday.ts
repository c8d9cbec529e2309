import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import type { LocalDate } from "@/domain/localDate";

/** Changes at midnight and on a return to the foreground on a later date. */
export function useToday(): LocalDate {
  return useStore(useRuntime().todayStore);
}
