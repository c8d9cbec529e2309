import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import { phoneHaptics } from "../haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

/** Returns the effects that the three answers play on `platform`. */
function playAnswers(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  const effects = [];
  notificationAsync.mockImplementation(async (type) => effects.push(`notification ${type}`));
  performAndroidHapticsAsync.mockImplementation(async (type) => effects.push(`android ${type}`));
  selectionAsync.mockImplementation(async () => effects.push("selection"));
  for (const result of ["knew", "forgot", "setAside"]) {
    phoneHaptics.playAnswerFeedback(result);
  }
  return effects;
}

afterEach(() => jest.restoreAllMocks());

test("iOS plays a different effect for each answer", () => {
  expect(playAnswers("ios")).toEqual(["notification success", "notification warning", "selection"]);
});

test("Android uses the system's haptics and not the vibrator", () => {
  expect(playAnswers("android")).toEqual([
    "android confirm",
    "android reject",
    "android clock-tick",
  ]);
});

test("the rejection of an unsupported effect is handled", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const rejection = Promise.reject(new Error("Unsupported haptics type"));
  const handleRejection = jest.spyOn(rejection, "catch");
  performAndroidHapticsAsync.mockReturnValue(rejection);

  phoneHaptics.playAnswerFeedback("knew");

  expect(handleRejection).toHaveBeenCalledTimes(1);
});
