import { useSyncExternalStore } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** `unconfigured` is a build without `EXPO_PUBLIC_API_URL`. */
export type AiAvailability = "available" | "offline" | "unconfigured";

export function useAiAvailability(): AiAvailability {
  const { api, network } = useServices();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  if (!api) {
    return "unconfigured";
  }
  return isOnline ? "available" : "offline";
}
