import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createPhoneReminder } from "@/services/reminder";

import { buildBackupFile } from "../backupBuilders";
import { createLearner } from "../createLearner";
import { createTestServices } from "../createTestServices";
import { installFakeNotifications } from "../fakes/fakeNotifications";
import { isSwitchOn } from "../isSwitchOn";
import {
  answerCard,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
  runEvent,
  setSwitch,
} from "../renderApp";

jest.mock("expo-notifications", () => ({ __esModule: true }));

const TOGGLE = "Daily reminder";
const DENIED_NOTE = "Notifications are off for Beşkutu, so the reminder is off too.";

/** Gives `services` the real reminder, on a model of the system's scheduler. It is Monday 09:00. */
function createPhone(testServices) {
  const { clock, storage } = testServices;
  const notifications = installFakeNotifications(clock);
  return {
    services: { ...testServices, reminder: createPhoneReminder(storage, clock) },
    notifications,
    /** The app gets no event during this time. */
    advanceClockTo: (localTime) => clock.advanceMs(new Date(localTime) - clock.getNow()),
    returnToApp: (localTime) => runEvent(() => clock.setTime(localTime)),
  };
}

async function createPhoneWithReminder(otherSettings = {}) {
  const settings = { reminderOn: true, reminderTime: "20:00", ...otherSettings };
  const phone = createPhone((await createLearner({ levels: ["A1"], settings })).services);
  phone.notifications.setPermission("granted");
  return phone;
}

async function openAppWithReminder(url) {
  const phone = await createPhoneWithReminder();
  await renderApp(phone.services, url);
  return phone;
}

async function openSettingsWithoutReminder(promptAnswer) {
  const phone = createPhone((await createLearner()).services);
  phone.notifications.promptAnswer = promptAnswer;
  await renderApp(phone.services, "/settings");
  return phone;
}

async function changeTime(time) {
  await pressControl(/^Time,/);
  await enterText("Time picker", time);
}

describe("delivery", () => {
  test("check 12: exactly one notification arrives at 20:00 on a day without study", async () => {
    const { notifications, advanceClockTo } = await openSettingsWithoutReminder("granted");

    await setSwitch(TOGGLE, true);
    advanceClockTo("2027-01-11T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-11T20:00"]);
  });

  test("check 12: after study on Monday, none arrives on Monday and one on each later day", async () => {
    const { services, notifications, advanceClockTo } = await openAppWithReminder("/study");

    await answerCard(services, "Knew it");
    advanceClockTo("2027-01-13T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-12T20:00", "2027-01-13T20:00"]);
  });

  test("opening the app on the day after study restores the repeating notification", async () => {
    const { services, notifications, returnToApp } = await openAppWithReminder("/study");
    await answerCard(services, "Knew it");

    await returnToApp("2027-01-12T08:00");

    expect(notifications.listPendingTriggers()).toMatchObject([{ type: "daily", hour: 20 }]);
  });

  test("undoing the only answer of the day brings the reminder back", async () => {
    const { services, notifications, advanceClockTo } = await openAppWithReminder("/study");
    await answerCard(services, "Knew it");

    await pressControl("Undo last answer");
    advanceClockTo("2027-01-11T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-11T20:00"]);
  });

  test("setting a word aside is not study, so the reminder still arrives", async () => {
    const { notifications, advanceClockTo } = await openAppWithReminder("/study");

    await pressControl("I already know it");
    advanceClockTo("2027-01-11T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-11T20:00"]);
  });

  test("a time that is changed before the reminder applies today", async () => {
    const { notifications, advanceClockTo } = await openAppWithReminder("/settings");

    await changeTime("18:45");
    advanceClockTo("2027-01-11T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-11T18:45"]);
  });

  test("changing the time to 21:00 after the 20:00 reminder sends no second one", async () => {
    const { notifications, advanceClockTo, returnToApp } = await openAppWithReminder("/settings");
    await returnToApp("2027-01-11T20:10");

    await changeTime("21:00");
    advanceClockTo("2027-01-12T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-11T20:00", "2027-01-12T21:00"]);
  });

  test("toggling off and on after the reminder sends no second one", async () => {
    const { notifications, advanceClockTo, returnToApp } = await openAppWithReminder("/settings");
    await returnToApp("2027-01-11T20:10");

    await setSwitch(TOGGLE, false);
    await setSwitch(TOGGLE, true);
    await changeTime("21:00");
    advanceClockTo("2027-01-12T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-11T20:00", "2027-01-12T21:00"]);
  });

  test("no notification arrives after the reminder is turned off", async () => {
    const { notifications, advanceClockTo } = await openAppWithReminder("/settings");

    await setSwitch(TOGGLE, false);
    advanceClockTo("2027-01-13T23:59");

    expect(notifications.listDeliveryTimes()).toEqual([]);
  });
});

describe("permission", () => {
  test("the app does not ask while the reminder is off", async () => {
    const { notifications } = await openSettingsWithoutReminder("granted");

    expect(notifications.promptCount).toBe(0);
  });

  test("a denial reverts the toggle and links to system settings", async () => {
    const { services } = await openSettingsWithoutReminder("denied");

    await setSwitch(TOGGLE, true);
    await pressControl("Open system settings");

    expect(isSwitchOn(TOGGLE)).toBe(false);
    expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("a later revocation reverts the toggle on return to the app", async () => {
    const { notifications, returnToApp } = await openAppWithReminder("/settings");

    notifications.setPermission("denied");
    await returnToApp("2027-01-11T10:00");

    expect(isSwitchOn(TOGGLE)).toBe(false);
    expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
    expect(notifications.listPendingTriggers()).toEqual([]);
  });

  test("the note disappears once notifications are allowed in system settings", async () => {
    const { notifications, returnToApp } = await openSettingsWithoutReminder("denied");
    await setSwitch(TOGGLE, true);

    notifications.setPermission("granted");
    await returnToApp("2027-01-11T09:05");

    expect(screen.queryByText(DENIED_NOTE)).not.toBeOnTheScreen();
  });

  test("a backup with a reminder asks on a new phone, and the reminder then arrives", async () => {
    const { services, notifications, advanceClockTo } = createPhone(createTestServices());
    services.backupFiles.pickFile.mockResolvedValue(buildBackupFile());
    await renderApp(services);

    await pressControl("Restore from a backup");
    advanceClockTo("2027-01-12T23:59");

    expect(notifications.listDeliveryTimes()).toEqual(["2027-01-12T08:30"]);
  });

  test("a denial during an import turns the imported reminder off, with the note", async () => {
    const { services } = await openSettingsWithoutReminder("denied");
    services.backupFiles.pickFile.mockResolvedValue(buildBackupFile());

    await pressControl("Import a backup");

    expect(isSwitchOn(TOGGLE)).toBe(false);
    expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
  });
});

describe("tapping the notification", () => {
  test("opens Study in the running app", async () => {
    const { notifications } = await openAppWithReminder("/settings");

    await runEvent(notifications.tapNotification);

    expect(screen.getByRole("button", { name: "Show meaning" })).toBeOnTheScreen();
  });

  test("opens Study on a cold start", async () => {
    const { services, notifications } = await createPhoneWithReminder();
    // On a phone, the tap is known before the first query has answered.
    services.connection.onStatement = () => new Promise((resolve) => setTimeout(resolve, 5));
    notifications.tapNotification();

    await renderApp(services);
    await flushUpdates();
    await flushUpdates();

    expect(screen.getByRole("button", { name: "Show meaning" })).toBeOnTheScreen();
  });

  test("leaves Home below Study on a cold start", async () => {
    const { services, notifications } = await createPhoneWithReminder();
    notifications.tapNotification();

    await renderApp(services);

    expect(screen.getByRole("button", { name: "Show meaning" })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(true);
  });

  test("replaces the summary that was left open the day before", async () => {
    const { services, notifications, returnToApp } = await createPhoneWithReminder({
      newPerDay: 1,
    });
    await renderApp(services, "/study");
    await answerCard(services, "Knew it");

    await returnToApp("2027-01-12T20:01");
    await runEvent(notifications.tapNotification);

    expect(screen.getByText("1 / 2")).toBeOnTheScreen();
  });

  test("does not open Study again on the next start", async () => {
    const { services, notifications } = await openAppWithReminder("/");
    await runEvent(notifications.tapNotification);
    screen.unmount();

    await renderApp(services);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });
});

describe("text", () => {
  test("is in the language of the app and holds no count", async () => {
    const { notifications, advanceClockTo } = await openAppWithReminder("/");

    advanceClockTo("2027-01-11T20:00");

    expect(notifications.listDeliveries()).toMatchObject([
      {
        content: {
          title: "Your boxes are waiting",
          body: "A few minutes today keeps your words fresh.",
        },
      },
    ]);
  });

  test("follows a change of the language", async () => {
    const { notifications, advanceClockTo } = await openAppWithReminder("/settings");

    await pressControl("Türkçe", "radio");
    advanceClockTo("2027-01-11T20:00");

    expect(notifications.listDeliveries()).toMatchObject([
      { content: { title: "Kutuların seni bekliyor" }, channelName: "Günlük hatırlatma" },
    ]);
  });
});
