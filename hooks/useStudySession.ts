import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import type { SessionMode } from "@/domain/session";
import { createSessionStore } from "@/stores/sessionStore";

import { useSetting } from "./useSettings";
import { useToday } from "./useToday";

export function useStudySession(mode: SessionMode) {
  const services = useServices();
  const { database } = useRuntime();
  const today = useToday();
  const newPerDay = useSetting("newPerDay");
  const [store] = useState(() => createSessionStore(database, services));
  const state = useStore(store);

  function loadQueue() {
    return state.loadQueue({ mode, today, newPerDay });
  }

  // A daily session takes in the cards that become due at midnight. Extra practice keeps its cards.
  const loadQueueOnDateChange = useEffectEvent(() => {
    if (mode === "daily" || state.session === null) {
      void loadQueue();
    }
  });
  useEffect(() => loadQueueOnDateChange(), [today]);

  return { ...state, loadQueue };
}
