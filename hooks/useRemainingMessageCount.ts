import { countRemainingMessages } from "@/domain/chat";

import { useSetting } from "./useSettings";
import { useToday } from "./useToday";

export function useRemainingMessageCount(): number {
  const counter = { chatDay: useSetting("chatDay"), chatUsedToday: useSetting("chatUsedToday") };
  return countRemainingMessages(counter, useToday());
}
