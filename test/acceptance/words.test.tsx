import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { TextInput } from "react-native";

import { createLearner } from "../createLearner";
import { enterText, pressControl, renderApp, runEvent } from "../renderApp";

const ENGLISH = "English word";
const TURKISH = "Turkish meaning";

async function openAddForm(levels = []) {
  const learner = await createLearner({ levels });
  await renderApp(learner.services, "/words");
  await pressControl("Add a word");
  return learner;
}

/** Opens the detail of the own word "lighthouse", which is in box 3. */
async function openOwnWord() {
  const learner = await createLearner();
  await learner.addOwnWord({ english: "lighthouse", turkish: "fener", synonyms: ["beacon"] });
  await learner.startWord("lighthouse", { box: 3, lapses: 2 });
  await renderApp(learner.services, "/words");
  await pressControl(/^lighthouse, /);
  return learner;
}

async function saveWord(english, turkish = "anlam") {
  await enterText(ENGLISH, english);
  await enterText(TURKISH, turkish);
  await pressControl("Save");
}

function pressReturnKey(label) {
  return runEvent(() => fireEvent(screen.getByLabelText(label), "submitEditing"));
}

function listOwnWords({ connection }) {
  return connection.sqlite.prepare("SELECT english FROM words WHERE source = 'own'").pluck().all();
}

function listChips() {
  return screen
    .queryAllByRole("button", { name: /^Remove / })
    .map((chip) => chip.props.accessibilityLabel.replace("Remove ", ""));
}

describe("adding", () => {
  test('check 6: in airplane mode, "resilient" is saved and spoken', async () => {
    const { services } = await openAddForm();
    await runEvent(() => services.network.setOnline(false));

    await saveWord("resilient", "dayanıklı");
    await pressControl("resilient, dayanıklı, New");
    await pressControl("Listen: resilient");

    expect(services.speech.speakText).toHaveBeenCalledWith("resilient", 1);
  });

  test("every field is saved, and the word starts as new in box 1", async () => {
    const learner = await openAddForm();
    await enterText("Synonyms", "beacon,");
    await enterText("Antonyms", "darkness,");
    await enterText("Example sentence", "The lighthouse is old.");
    await enterText("The example in Turkish", "Fener eski.");
    await pressControl("noun");
    await pressControl("B2");

    await saveWord("lighthouse", "fener");

    expect(await learner.getCard("lighthouse")).toMatchObject({
      word: {
        turkish: "fener",
        partOfSpeech: "noun",
        synonyms: ["beacon"],
        antonyms: ["darkness"],
        example: "The lighthouse is old.",
        exampleTurkish: "Fener eski.",
        level: "B2",
        source: "own",
      },
      progress: { state: "new", box: 1 },
    });
  });

  test("the typed word is normalized before it is saved", async () => {
    const learner = await openAddForm();

    await saveWord("  five   o’clock ");

    expect(listOwnWords(learner)).toEqual(["five o'clock"]);
  });

  test("the speaker reads the word before it is saved", async () => {
    const { services } = await openAddForm();
    await enterText(ENGLISH, "lighthouse ");

    await pressControl("Listen: lighthouse");

    expect(services.speech.speakText).toHaveBeenCalledWith("lighthouse", 1);
  });

  test("two quick taps on Save add one word and return to Words", async () => {
    const learner = await openAddForm();
    await enterText(ENGLISH, "lighthouse");
    await enterText(TURKISH, "fener");
    const saveButton = screen.getByRole("button", { name: "Save" });

    await runEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listOwnWords(learner)).toEqual(["lighthouse"]);
    expect(screen.getByRole("tab", { name: "Words" })).toBeSelected();
  });

  test("the return key moves from field to field", async () => {
    await openAddForm();
    const labels = [ENGLISH, TURKISH, "Synonyms", "Antonyms", "Example sentence"];
    const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();

    for (const label of labels) {
      await pressReturnKey(label);
    }

    const focusedLabels = focus.mock.contexts.map((input) => input.props["aria-label"]);
    expect(focusedLabels).toEqual([...labels.slice(1), "The example in Turkish"]);
  });
});

describe("field messages", () => {
  test("an empty form marks both required fields", async () => {
    await openAddForm();

    await pressControl("Save");

    expect(screen.getAllByText("This field is required")).toHaveLength(2);
  });

  test.each([
    [ENGLISH, "“İ” is not an English letter", "İsland"],
    [ENGLISH, "“ı” is not an English letter", "ısland"],
    [ENGLISH, "Use only letters, spaces, hyphens and apostrophes", "b2b"],
    [ENGLISH, "Use at most 60 characters", "a".repeat(61)],
    [TURKISH, "Use at most 120 characters", "ş".repeat(121)],
    ["Example sentence", "Use at most 200 characters", "a".repeat(201)],
    ["Synonyms", "Add at most 8 words", "a,b,c,d,e,f,g,h,i,"],
    ["Antonyms", "“ş” is not an English letter", "dark,karanlik,şey,"],
  ])("%s shows %s and is not saved", async (label, message, text) => {
    const learner = await openAddForm();
    await enterText(ENGLISH, "lighthouse");
    await enterText(TURKISH, "fener");

    await enterText(label, text);
    await pressControl("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listOwnWords(learner)).toEqual([]);
  });

  test("a message disappears when the field is corrected", async () => {
    await openAddForm();
    await enterText(ENGLISH, "ısland");

    await enterText(ENGLISH, "island");

    expect(screen.queryByText(/is not an English letter/)).not.toBeOnTheScreen();
  });
});

describe("chips", () => {
  test("a comma adds a chip, without repeats and empty ones", async () => {
    await openAddForm();

    await enterText("Synonyms", "beacon, Beacon, , tower,");

    expect(listChips()).toEqual(["beacon", "tower"]);
  });

  test("the return key adds a chip", async () => {
    await openAddForm();
    await enterText("Synonyms", "light tower");

    await pressReturnKey("Synonyms");

    expect(listChips()).toEqual(["light tower"]);
  });

  test("a tap removes a chip", async () => {
    await openAddForm();
    await enterText("Synonyms", "beacon, tower,");

    await pressControl("Remove beacon");

    expect(listChips()).toEqual(["tower"]);
  });

  test("text that is not yet a chip is saved too", async () => {
    const learner = await openAddForm();
    await enterText("Synonyms", "beacon, tower");

    await saveWord("lighthouse");

    expect((await learner.getCard("lighthouse")).word.synonyms).toEqual(["beacon", "tower"]);
  });
});

describe("duplicates", () => {
  test("the same English and part of speech is rejected, ignoring case", async () => {
    const learner = await openAddForm(["A1"]);
    await pressControl("verb");

    await saveWord("BORROW");

    expect(screen.getByText("Already in your list")).toBeOnTheScreen();
    expect(listOwnWords(learner)).toEqual([]);
  });

  test("choosing another part of speech clears the rejection", async () => {
    await openAddForm(["A1"]);
    await pressControl("verb");
    await saveWord("borrow");

    await pressControl("noun");

    expect(screen.queryByText("Already in your list")).not.toBeOnTheScreen();
  });

  test("the same English without a part of speech is saved", async () => {
    const learner = await openAddForm(["A1"]);

    await saveWord("borrow");

    expect(listOwnWords(learner)).toEqual(["borrow"]);
  });

  test("the same English shows a hint that links to the existing word", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    const app = await renderApp(learner.services, "/word/new");
    await enterText(ENGLISH, "Borrow");
    expect(screen.getByText(/^You also have borrow \(verb\): ödünç almak/)).toBeOnTheScreen();

    await pressControl("See that word");

    expect(app.getPathname()).toBe(`/word/${learner.getWordId("borrow")}`);
  });
});

describe("editing", () => {
  test("the detail shows the change, and the progress is kept", async () => {
    const learner = await openOwnWord();
    const { progress } = await learner.getCard("lighthouse");
    await pressControl("Edit");

    await saveWord("light tower", "deniz feneri");

    expect(screen.getByText("deniz feneri")).toBeOnTheScreen();
    expect(await learner.getCard("light tower")).toMatchObject({
      word: { synonyms: ["beacon"] },
      progress,
    });
  });

  test("a second edit starts from the saved text", async () => {
    await openOwnWord();
    await pressControl("Edit");
    await saveWord("lighthouse", "deniz feneri");

    await pressControl("Edit");

    expect(screen.getByLabelText(TURKISH)).toHaveDisplayValue("deniz feneri");
  });

  test("a pack word offers neither Edit nor Delete, also when a link asks to edit it", async () => {
    const learner = await createLearner({ levels: ["A1"] });

    await renderApp(learner.services, `/word/${learner.getWordId("borrow")}/edit`);

    expect(screen.getByRole("button", { name: "Set aside" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Edit|Delete word|Save)$/ })).toBeNull();
  });
});

describe("deleting", () => {
  test("a confirmed deletion removes the word from the list", async () => {
    await openOwnWord();

    await pressControl("Delete word");

    expect(screen.getByRole("tab", { name: "Words" })).toBeSelected();
    expect(screen.queryByText("lighthouse")).not.toBeOnTheScreen();
  });

  test("a cancelled deletion keeps the word", async () => {
    const learner = await openOwnWord();
    learner.services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl("Delete word");

    expect(listOwnWords(learner)).toEqual(["lighthouse"]);
  });
});

describe("leaving the form", () => {
  test.each([
    ["the Back button", () => pressControl("Back")],
    ["the system's back action", () => runEvent(router.back)],
  ])("%s asks first, and Cancel keeps the text", async (_, goBack) => {
    const { dialogs } = (await openAddForm()).services;
    dialogs.requestConfirmation.mockResolvedValue(false);
    await enterText("Synonyms", "beacon");

    await goBack();

    expect(dialogs.requestConfirmation.mock.calls).toMatchObject([
      [{ title: "Discard your changes?" }],
    ]);
    expect(screen.getByLabelText("Synonyms")).toHaveDisplayValue("beacon");
  });

  test("Discard returns to Words and saves nothing", async () => {
    const learner = await openAddForm();
    await enterText(ENGLISH, "lighthouse");

    await pressControl("Back");

    expect(screen.getByRole("tab", { name: "Words" })).toBeSelected();
    expect(listOwnWords(learner)).toEqual([]);
  });

  test("an unchanged form closes without a question", async () => {
    const { services } = await openOwnWord();
    await pressControl("Edit");

    await pressControl("Back");

    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "Delete word" })).toBeOnTheScreen();
  });

  test("saving closes the form without a question", async () => {
    const { services } = await openAddForm();

    await saveWord("lighthouse");

    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});
