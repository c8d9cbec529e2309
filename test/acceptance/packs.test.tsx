import { screen } from "@testing-library/react-native";

import { createLearner } from "../createLearner";
import { pressControl, renderApp, setSwitch } from "../renderApp";
import { failStatements } from "../statements";

let learner;

// Packs is open, with A1 active, one of its words learned and due, and one set aside.
beforeEach(async () => {
  learner = await createLearner({ levels: ["A1"] });
  await learner.startWord("borrow", { box: 2 });
  await learner.answerWord("go", "setAside");
  await renderApp(learner.services);
  await pressControl("Packs");
});

test("the six levels show their progress and word count", () => {
  expect(screen.getAllByText(/^\d+ \/ \d+ words$/).map((text) => text.props.children)).toEqual([
    "2 / 300 words",
    "0 / 300 words",
    "0 / 350 words",
    "0 / 350 words",
    "0 / 200 words",
    "0 / 150 words",
  ]);
});

test("both vocabulary profiles are credited", () => {
  expect(screen.getByText(/CEFR-J Wordlist.*Octanove.*CC BY-SA 4\.0/)).toBeOnTheScreen();
});

test("an activated pack appears on Home", async () => {
  await setSwitch("B1, Intermediate", true);
  await pressControl("Back");

  expect(screen.getByLabelText("Intermediate, 0 of 350 words out of box 1")).toBeOnTheScreen();
});

test("deactivating a pack stops its new words only, as the screen says", async () => {
  expect(screen.getByText(/stops its new words only/)).toBeOnTheScreen();

  await setSwitch("A1, Beginner", false);
  await pressControl("Back");

  expect(screen.getByLabelText("1 due for review")).toBeOnTheScreen();
  expect(screen.getByLabelText("0 new words")).toBeOnTheScreen();
});

test("a toggle that cannot be saved returns and says so", async () => {
  failStatements(learner.connection, /UPDATE packs/, "disk I/O error");

  await setSwitch("A1, Beginner", false);

  // The native switch takes `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText("A1, Beginner").props;
  expect(value ?? on).toBe(true);
  expect(learner.services.dialogs.showAlert).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Couldn't save" })
  );
});
