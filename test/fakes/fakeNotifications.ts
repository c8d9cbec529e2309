import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { set } from "date-fns/set";
import { Platform } from "react-native";

const IOS_PENDING_LIMIT = 64;

type Request = { identifier: string; content: object; trigger: Record<string, never> };
type Permission = "undetermined" | "granted" | "denied";

/**
 * A model of the operating system's notification scheduler, on the time of `clock`. It becomes
 * the content of expo-notifications, which the test file must mock as `{ __esModule: true }`.
 */
export function installFakeNotifications(clock: { getNow: () => Date }) {
  const pending = new Map<string, Request & { dueAt: Date }>();
  const deliveries: { time: string; content: object; channelName?: string }[] = [];
  const channelNames = new Map<string, string>();
  const responseListeners = new Set<(response: object) => void>();
  let lastResponse: object | null = null;
  let permission: Permission = "undetermined";

  /** Catches up with the clock. Every read and change of the scheduler's state calls it first. */
  function deliverDueRequests() {
    for (const request of pending.values()) {
      const { identifier, content, trigger } = request;
      while (pending.has(identifier) && request.dueAt <= clock.getNow()) {
        if (permission === "granted") {
          const time = lightFormat(request.dueAt, "yyyy-MM-dd'T'HH:mm");
          deliveries.push({ time, content, channelName: channelNames.get(trigger.channelId) });
        }
        request.dueAt = addDays(request.dueAt, 1);
        if (trigger.type === "date") {
          pending.delete(identifier);
        }
      }
    }
  }

  function getFirstDueTime({ type, date, hour, minute }: Request["trigger"]): Date {
    if (type === "date") {
      return date;
    }
    const now = clock.getNow();
    const today = set(now, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
    return today > now ? today : addDays(today, 1);
  }

  const system = {
    /** What the learner answers to the permission prompt. */
    promptAnswer: "granted" as Permission,
    promptCount: 0,
    foregroundHandler: null,
    /** A change in the system settings. */
    setPermission(nextPermission: Permission) {
      deliverDueRequests();
      permission = nextPermission;
    },
    listDeliveries() {
      deliverDueRequests();
      return deliveries;
    },
    /** Local times, such as `2027-01-11T20:00`, in order. */
    listDeliveryTimes: (): string[] =>
      system
        .listDeliveries()
        .map((delivery) => delivery.time)
        .sort(),
    listPendingTriggers() {
      deliverDueRequests();
      return [...pending.values()].map((request) => request.trigger);
    },
    tapNotification: () => {
      const response = { actionIdentifier: "expo.modules.notifications.actions.DEFAULT" };
      lastResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };

  async function getPermissionsAsync() {
    // Android 13 also reports "denied" before the first prompt.
    const status = Platform.OS === "android" && permission !== "granted" ? "denied" : permission;
    return { status, granted: permission === "granted", canAskAgain: permission !== "denied" };
  }

  Object.assign(jest.requireMock("expo-notifications"), {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: "daily", DATE: "date" },
    getPermissionsAsync,
    requestPermissionsAsync() {
      // Android shows the prompt only after a channel exists.
      if (permission === "undetermined" && (Platform.OS === "ios" || channelNames.size > 0)) {
        system.promptCount += 1;
        system.setPermission(system.promptAnswer);
      }
      return getPermissionsAsync();
    },
    async setNotificationChannelAsync(channelId: string, { name }: { name: string }) {
      channelNames.set(channelId, name);
    },
    setNotificationHandler(handler: null) {
      system.foregroundHandler = handler;
    },
    async scheduleNotificationAsync(request: Request) {
      deliverDueRequests();
      const dueAt = getFirstDueTime(request.trigger);
      // A phone drops some of these silently. The model rejects, so that no test can miss it.
      if (dueAt <= clock.getNow()) {
        throw new Error(`Trigger date ${dueAt.toISOString()} is in the past`);
      }
      if (pending.size >= IOS_PENDING_LIMIT && !pending.has(request.identifier)) {
        throw new Error(`Request ${request.identifier} exceeds the limit of ${IOS_PENDING_LIMIT}`);
      }
      pending.set(request.identifier, { ...request, dueAt });
      return request.identifier;
    },
    async cancelAllScheduledNotificationsAsync() {
      deliverDueRequests();
      pending.clear();
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    addNotificationResponseReceivedListener(listener: (response: object) => void) {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
  });
  return system;
}
