import { Alert } from "react-native";

import { phoneDialogs } from "../dialogs";

const TEXT = { title: "Delete?", message: "This cannot be undone.", dismissLabel: "Cancel" };

const showNativeAlert = jest.spyOn(Alert, "alert").mockImplementation(() => {});

function openConfirmation() {
  const answer = phoneDialogs.requestConfirmation({ ...TEXT, confirmLabel: "Delete" });
  const [, , buttons, options] = showNativeAlert.mock.lastCall;
  return { answer, buttons, options };
}

test("an alert has one button, with the given label", () => {
  phoneDialogs.showAlert(TEXT);

  expect(showNativeAlert).toHaveBeenLastCalledWith(TEXT.title, TEXT.message, [{ text: "Cancel" }]);
});

test("a confirmation marks its cancel button and its destructive button", () => {
  expect(openConfirmation().buttons).toMatchObject([
    { text: "Cancel", style: "cancel" },
    { text: "Delete", style: "destructive" },
  ]);
});

test.each([
  ["Delete", true],
  ["Cancel", false],
])("the %s button resolves to %s", async (text, expected) => {
  const { answer, buttons } = openConfirmation();

  buttons.find((button) => button.text === text).onPress();

  expect(await answer).toBe(expected);
});

test("Android's back button or a tap outside resolves to false", async () => {
  const { answer, options } = openConfirmation();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await answer).toBe(false);
});
