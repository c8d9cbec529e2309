import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { AppState } from "react-native";

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at local midnight and on each return to the foreground. */
  subscribe(listener: () => void): () => void;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    let timer = startMidnightTimer();

    function startMidnightTimer() {
      return setTimeout(notifyListener, startOfTomorrow().getTime() - Date.now());
    }

    // Timers stop in the background and the time zone can change there, so each call restarts it.
    function notifyListener() {
      clearTimeout(timer);
      timer = startMidnightTimer();
      listener();
    }

    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        notifyListener();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
