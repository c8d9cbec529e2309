import { AppState } from "react-native";

import { toLocalDate } from "@/domain/localDate";

import { systemClock } from "../clock";

const HOUR_MS = 3_600_000;

/** Subscribes on Monday at 23:00, and records the local date of each call. */
function subscribeToClock() {
  jest.useFakeTimers({ now: new Date("2027-01-11T23:00") });
  const stateListeners = new Set();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
  const dates = [];
  return {
    dates,
    unsubscribe: systemClock.subscribe(() => dates.push(toLocalDate(systemClock.getNow()))),
    setAppState: (state) => stateListeners.forEach((listener) => listener(state)),
  };
}

afterEach(() => jest.clearAllTimers());

test("the listener is not called before midnight", () => {
  const { dates } = subscribeToClock();

  jest.advanceTimersByTime(HOUR_MS - 1);

  expect(dates).toEqual([]);
});

test("the listener is called once at each midnight", () => {
  const { dates } = subscribeToClock();

  jest.advanceTimersByTime(25 * HOUR_MS);

  expect(dates).toEqual(["2027-01-12", "2027-01-13"]);
});

test("of the app states, only a return to the foreground calls the listener", () => {
  const { dates, setAppState } = subscribeToClock();

  ["inactive", "background", "active"].forEach(setAppState);

  expect(dates).toEqual(["2027-01-11"]);
});

test("after timers were suspended in the background, the next midnight is on time", () => {
  const { dates, setAppState } = subscribeToClock();
  jest.setSystemTime(new Date("2027-01-14T23:30"));

  setAppState("active");
  jest.advanceTimersByTime(HOUR_MS / 2);

  expect(dates).toEqual(["2027-01-14", "2027-01-15"]);
});

test("unsubscribing stops both kinds of call", () => {
  const { dates, setAppState, unsubscribe } = subscribeToClock();

  unsubscribe();
  setAppState("active");
  jest.advanceTimersByTime(25 * HOUR_MS);

  expect(dates).toEqual([]);
});
