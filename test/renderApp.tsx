import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { ServicesContext } from "@/contexts/ServicesContext";
import { ANSWER_DELAY_MS } from "@/stores/sessionStore";

import type { TestServices } from "./createTestServices";

const FLUSH_ROUND_COUNT = 4;

/** Starts the whole app at `initialUrl`. `renderRouter` switches Jest to fake timers. */
export async function renderApp(services: TestServices, initialUrl = "/") {
  const app = renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return app;
}

/** Closes the app and starts it again on the same data. */
export async function restartApp(services: TestServices) {
  screen.unmount();
  await renderApp(services);
}

/** Lets pending queries finish, and then those that the resulting renders start. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTimers(20);
  }
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an event that comes from outside the screen, such as a date change. */
export async function runEvent(event: () => unknown) {
  await act(async () => void event());
  await flushUpdates();
}

export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setSwitch(label: string, value: boolean) {
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await flushUpdates();
}

/** Reveals the current card and waits until it accepts an answer. */
export async function revealCard({ clock }: TestServices) {
  await pressControl("Show meaning");
  clock.advanceMs(ANSWER_DELAY_MS);
}

/** Reveals the current card and answers it at a human pace. */
export async function answerCard(services: TestServices, answer: "Knew it" | "Didn't know") {
  await revealCard(services);
  await pressControl(new RegExp(`^${answer}`));
  services.clock.advanceMs(ANSWER_DELAY_MS);
}
