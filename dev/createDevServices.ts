import { addDays } from "date-fns/addDays";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { SqlConnection } from "@/database/connection";
import { createApiClient } from "@/services/apiClient";
import type { Clock } from "@/services/clock";
import type { Services } from "@/services/services";

import { devStore, updateDevOptions } from "./devStore";
import { FAKE_API_PORT } from "./ports";
import { loadScenario } from "./scenarios";

/** The platform's services, overridden by the options of the dev menu. */
export function createDevServices(): Services {
  const services = createPlatformServices();
  const clock: Clock = {
    getNow: () => addDays(services.clock.getNow(), devStore.getState().dayOffset),
    subscribe: includeDevChanges(services.clock),
  };
  const isPermitted = () => !devStore.getState().deniesPermissions;

  return {
    ...services,
    clock,
    async openConnection() {
      const { scenario, storageFault } = devStore.getState();
      if (storageFault === "openFails") {
        throw new Error("unable to open database file");
      }
      const connection = await services.openConnection();
      if (scenario) {
        await loadScenario(connection, scenario, clock.getNow());
        await updateDevOptions({ scenario: null });
      }
      return injectDiskFull(connection);
    },
    get api() {
      const { apiMode } = devStore.getState();
      return apiMode === "unconfigured"
        ? null
        : createApiClient(`http://${getDevelopmentHost()}:${FAKE_API_PORT}/${apiMode}`);
    },
    network: {
      isOnline: () => !devStore.getState().isOffline && services.network.isOnline(),
      subscribe: includeDevChanges(services.network),
    },
    recorder: {
      ...services.recorder,
      requestPermission: async () => isPermitted() && services.recorder.requestPermission(),
    },
    reminder: {
      ...services.reminder,
      hasPermission: async () => isPermitted() && services.reminder.hasPermission(),
      requestPermission: async () => isPermitted() && services.reminder.requestPermission(),
    },
    speech: {
      ...services.speech,
      speakText: async (text, rate) =>
        devStore.getState().lacksEnglishVoice
          ? "noEnglishVoice"
          : services.speech.speakText(text, rate),
    },
  };
}

// `require` keeps each platform from evaluating the other's modules.
function createPlatformServices(): Services {
  if (Platform.OS === "web") {
    const browser: typeof import("./browser/createBrowserServices") = require("./browser/createBrowserServices");
    return browser.createBrowserServices();
  }
  const phone: typeof import("@/services/createPhoneServices") = require("@/services/createPhoneServices");
  return phone.createPhoneServices(undefined);
}

/** The machine that runs `npm run dev`, as this device reaches it. */
function getDevelopmentHost(): string {
  return Platform.OS === "web"
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

function includeDevChanges(source: Pick<Clock, "subscribe">): Clock["subscribe"] {
  return (listener) => {
    const unsubscribes = [source.subscribe(listener), devStore.subscribe(listener)];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}

function injectDiskFull(connection: SqlConnection): SqlConnection {
  return {
    getAllAsync: (source, params) => connection.getAllAsync(source, params),
    execAsync: (source) => connection.execAsync(source),
    closeAsync: () => connection.closeAsync(),
    async runAsync(source, params) {
      if (devStore.getState().storageFault === "diskFull") {
        throw new Error("database or disk is full");
      }
      return connection.runAsync(source, params);
    },
  };
}
