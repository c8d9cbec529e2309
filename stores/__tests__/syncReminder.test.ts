import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { recordAnswer, undoAnswer } from "@/database/answers";
import { saveOwnWord } from "@/database/ownWords";
import { listLocalDates, toLocalDate } from "@/domain/localDate";
import { createPhoneReminder } from "@/services/reminder";
import { openSmallDatabase } from "@/test/backupBuilders";
import { buildWordInput } from "@/test/createLearner";
import { createFakeClock } from "@/test/fakes/fakeClock";
import { installFakeNotifications } from "@/test/fakes/fakeNotifications";
import { createFakeStorage } from "@/test/fakes/fakeStorage";

import { syncReminder } from "../reminderSync";
import { loadSettingsStore } from "../settingsStore";

jest.mock("expo-notifications", () => ({ __esModule: true }));

const DATES = listLocalDates("2027-01-11", 30);

// A small set makes events and reminders meet at the same minute, and next to midnight.
const timeArbitrary = fc.constantFrom(
  "00:00",
  "08:00",
  "12:30",
  "19:59",
  "20:00",
  "21:00",
  "23:59"
);
const eventArbitrary = fc.record({
  time: timeArbitrary,
  action: fc.constantFrom("open", "study", "undo", "changeTime", "toggle"),
  reminderTime: timeArbitrary,
});
const monthArbitrary = fc
  .array(fc.array(eventArbitrary, { maxLength: 5 }), { minLength: 30, maxLength: 30 })
  .map((days) =>
    days
      .flatMap((events, index) => events.map((event) => ({ ...event, date: DATES[index] })))
      .sort((left, right) => `${left.date}${left.time}`.localeCompare(`${right.date}${right.time}`))
  );

/** The reminder is on at 20:00, and the app was last opened on the evening before `DATES`. */
async function createPhone() {
  const clock = createFakeClock("2027-01-10T22:00");
  const notifications = installFakeNotifications(clock);
  notifications.setPermission("granted");
  const storage = createFakeStorage();
  const { database, connection } = await openSmallDatabase();
  const wordId = randomUUID();
  await saveOwnWord(connection, wordId, buildWordInput(), clock.getNow());
  const settingsStore = await loadSettingsStore(storage, randomUUID);
  const { updateSettings } = settingsStore.getState();
  let reminder = createPhoneReminder(storage, clock);
  const outcomes = [];

  const actions = {
    open() {
      reminder = createPhoneReminder(storage, clock);
    },
    async study() {
      const now = clock.getNow();
      const answer = { id: randomUUID(), wordId, result: "knew", localDate: toLocalDate(now) };
      outcomes.push(await recordAnswer(connection, { ...answer, at: now.toISOString() }));
    },
    undo: () => outcomes.length > 0 && undoAnswer(connection, outcomes.pop()),
    changeTime: (reminderTime) => updateSettings({ reminderTime }),
    toggle: () => updateSettings({ reminderOn: !settingsStore.getState().settings.reminderOn }),
  };

  async function runEvent({ date, time, action, reminderTime = "20:00" }) {
    clock.setTime(`${date}T${time}`);
    await actions[action](reminderTime);
    await syncReminder({ database, settingsStore }, { clock, reminder });
  }

  await runEvent({ date: "2027-01-10", time: "22:00", action: "toggle" });
  return { clock, notifications, storage, runEvent };
}

async function listActualDeliveries(events) {
  const { clock, notifications, runEvent } = await createPhone();
  for (const event of events) {
    await runEvent(event);
  }
  clock.setTime(`${DATES.at(-1)}T23:59`);
  return notifications.listDeliveryTimes();
}

/** The rule: a reminder arrives at its time if it is on, and the date has no study or reminder. */
function listExpectedDeliveries(events) {
  const deliveriesByDate = new Map();
  const answerDates = [];
  let isOn = true;
  let reminderTime = "20:00";
  let previousTime = "";

  function advanceTo(nextTime) {
    for (const date of DATES) {
      const dueTime = `${date}T${reminderTime}`;
      const isDue = isOn && previousTime < dueTime && dueTime <= nextTime;
      if (isDue && !answerDates.includes(date) && !deliveriesByDate.has(date)) {
        deliveriesByDate.set(date, dueTime);
      }
    }
    previousTime = nextTime;
  }

  for (const event of events) {
    advanceTo(`${event.date}T${event.time}`);
    const actions = {
      open: () => {},
      study: () => answerDates.push(event.date),
      undo: () => answerDates.pop(),
      changeTime: () => (reminderTime = event.reminderTime),
      toggle: () => (isOn = !isOn),
    };
    actions[event.action]();
  }
  advanceTo(`${DATES.at(-1)}T23:59`);
  return [...deliveriesByDate.values()];
}

test("over 30 random days, a date gets one reminder when due, and none after its study", async () => {
  await fc.assert(
    fc.asyncProperty(monthArbitrary, async (events) => {
      expect(await listActualDeliveries(events)).toEqual(listExpectedDeliveries(events));
    }),
    { numRuns: 60 }
  );
});

test("a learner who never opens the app is reminded on each of 30 days", async () => {
  expect(await listActualDeliveries([])).toEqual(DATES.map((date) => `${date}T20:00`));
});

test("a studied day gets no reminder when the key-value storage is full", async () => {
  const { clock, notifications, storage, runEvent } = await createPhone();
  storage.setItem = () => Promise.reject(new Error("ENOSPC"));

  await runEvent({ date: "2027-01-11", time: "09:00", action: "study" });
  clock.setTime("2027-01-12T23:00");

  expect(notifications.listDeliveryTimes()).toEqual(["2027-01-12T20:00"]);
});
