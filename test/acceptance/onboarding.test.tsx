import { screen } from "@testing-library/react-native";

import { createTestServices } from "../createTestServices";
import { enterText, pressControl, renderApp, restartApp } from "../renderApp";
import { listLabels } from "../screenQueries";
import { failStatements } from "../statements";

let services;

beforeEach(async () => {
  services = createTestServices();
  await renderApp(services);
  await pressControl("Get started");
});

async function chooseLevels(...levels) {
  for (const level of levels) {
    await pressControl(new RegExp(`^${level},`), "checkbox");
  }
  await pressControl("Continue");
}

test("the picker shows sample words for each of the six levels", () => {
  expect(screen.getAllByRole("checkbox")).toHaveLength(6);
  expect(screen.getByText("go, good, friend")).toBeOnTheScreen();
});

test("Continue needs a level", () => {
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("the selected levels are activated, and a deselected one is not", async () => {
  await chooseLevels("C1", "A1", "A2", "A1");
  await pressControl("Not now");

  expect(listLabels(/out of box 1/)).toEqual([
    "Elementary, 0 of 300 words out of box 1",
    "Advanced, 0 of 200 words out of box 1",
  ]);
});

test("without a reminder, no permission is requested", async () => {
  await chooseLevels("A1");
  await pressControl("Not now");

  expect(screen).toHavePathname("/");
  expect(services.reminder.calls).not.toContain("requestPermission");
});

test("choosing a time requests the permission and schedules the reminder", async () => {
  await chooseLevels("A1");
  await pressControl("Time, 20:00");
  await enterText("Time picker", "07:30");

  await pressControl("Remind me");

  expect(screen).toHavePathname("/");
  expect(services.reminder.calls.slice(-2)).toEqual(["requestPermission", "schedule 07:30"]);
});

test("a denied permission is explained, and onboarding can still finish", async () => {
  services.reminder.isPermitted = false;
  await chooseLevels("A1");

  await pressControl("Remind me");
  expect(screen.getByRole("button", { name: "Open system settings" })).toBeOnTheScreen();

  await pressControl("Not now");
  expect(screen.getByLabelText("10 new words")).toBeOnTheScreen();
});

test("a failed save is reported and keeps onboarding open", async () => {
  failStatements(services.connection, /COMMIT/, "disk I/O error");

  await pressControl("Skip");

  expect(services.dialogs.showAlert).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Couldn't save" })
  );
  expect(screen).toHavePathname("/onboarding/levels");
});

test("onboarding shows on the first launch only", async () => {
  await pressControl("Skip");

  await restartApp(services);

  expect(screen.getByText("Choose a pack or add a word.")).toBeOnTheScreen();
});
