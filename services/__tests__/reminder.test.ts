import { createFakeClock } from "@/test/fakes/fakeClock";
import { installFakeNotifications } from "@/test/fakes/fakeNotifications";
import { createFakeStorage } from "@/test/fakes/fakeStorage";
import { restoreTimeZone, setTimeZone } from "@/test/timeZone";

import { createPhoneReminder } from "../reminder";

jest.mock("expo-notifications", () => ({ __esModule: true }));

function createReminder(localTime = "2027-01-11T09:00") {
  const clock = createFakeClock(localTime);
  const storage = createFakeStorage();
  const notifications = installFakeNotifications(clock);
  return { clock, storage, notifications, reminder: createPhoneReminder(storage, clock) };
}

afterEach(restoreTimeZone);

test("scheduling again leaves exactly one repeating notification", async () => {
  const { notifications, reminder } = createReminder();

  await Promise.all([reminder.schedule("20:00"), reminder.schedule("21:15")]);

  expect(notifications.listPendingTriggers()).toMatchObject([
    { type: "daily", hour: 21, minute: 15 },
  ]);
});

test("cancelToday leaves one reminder on each of the next 60 days", async () => {
  const { clock, notifications, reminder } = createReminder();
  await reminder.requestPermission();
  await reminder.schedule("20:00");

  await reminder.cancelToday();
  clock.advanceDays(100);

  const times = notifications.listDeliveryTimes();
  expect(new Set(times).size).toBe(60);
  expect([times[0], times.at(-1)]).toEqual(["2027-01-12T20:00", "2027-03-12T20:00"]);
});

test("cancelToday schedules nothing while the reminder is off", async () => {
  const { notifications, reminder } = createReminder();

  await reminder.cancelToday();

  expect(notifications.listPendingTriggers()).toEqual([]);
});

test("cancelToday just before a midnight reminder schedules no date that is about to pass", async () => {
  const { notifications, reminder } = createReminder("2027-01-11T23:59:58");
  await reminder.schedule("00:00");

  await reminder.cancelToday();

  expect(notifications.listPendingTriggers()).toMatchObject([{ type: "daily", hour: 0 }]);
});

test("the repeating time stays 02:30 when it is scheduled on a day that skips that hour", async () => {
  setTimeZone("Europe/Berlin");
  const { notifications, reminder } = createReminder("2027-03-28T09:00");

  await reminder.schedule("02:30");

  expect(notifications.listPendingTriggers()).toMatchObject([{ hour: 2, minute: 30 }]);
});

test("dated reminders keep their wall-clock time across a daylight saving change", async () => {
  setTimeZone("Europe/Berlin");
  const { clock, notifications, reminder } = createReminder("2027-03-26T09:00");
  await reminder.requestPermission();
  await reminder.schedule("20:00");

  await reminder.cancelToday();
  clock.advanceDays(3);

  expect(notifications.listDeliveryTimes()).toEqual(["2027-03-27T20:00", "2027-03-28T20:00"]);
});

test("a corrupt stored record does not prevent scheduling", async () => {
  const { storage, notifications, reminder } = createReminder();
  await storage.setItem("reminder", '{"time": 20');

  await reminder.schedule("20:00");

  expect(notifications.listPendingTriggers()).toHaveLength(1);
});

test("the first permission request shows the system prompt", async () => {
  const { notifications, reminder } = createReminder();

  expect(await reminder.requestPermission()).toBe(true);
  expect(notifications.promptCount).toBe(1);
});

test("a reminder is also shown while the app is in the foreground", async () => {
  const { notifications } = createReminder();

  expect(await notifications.foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
