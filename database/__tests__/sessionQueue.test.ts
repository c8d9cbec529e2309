import { TODAY, TOMORROW } from "@/test/builders";
import { createLearner } from "@/test/createLearner";
import { recordStatements } from "@/test/statements";

import { setPackActive } from "../packs";
import { loadSessionQueue } from "../sessionQueue";

// A1 starts with "go", "good", "friend" and "want", and A2 with "understand" and "cheap".

async function listQueuedWords({ connection }, options = {}) {
  const queue = await loadSessionQueue(connection, {
    mode: "daily",
    today: TODAY,
    newPerDay: 3,
    ...options,
  });
  return queue.map((card) => card.word.english);
}

describe("order", () => {
  test("due cards come first, oldest due first", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.startWord("go", { dueAt: TODAY });
    await learner.startWord("borrow", { dueAt: "2027-01-02" });
    await learner.startWord("water", { dueAt: "2027-01-08" });

    expect(await listQueuedWords(learner, { newPerDay: 1 })).toEqual([
      "borrow",
      "water",
      "go",
      "good",
    ]);
  });

  test("own words come before pack words, oldest first", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.addOwnWord({ english: "resilient", level: "C2" });
    await learner.addOwnWord({ english: "ambiguous", level: "A1" });

    expect(await listQueuedWords(learner)).toEqual(["resilient", "ambiguous", "go"]);
  });

  test("a higher pack starts where the lower one ends", async () => {
    const learner = await createLearner({ levels: ["A2", "A1"] });

    const words = await listQueuedWords(learner, { newPerDay: 302 });

    expect(words.slice(0, 3)).toEqual(["go", "good", "friend"]);
    expect(words.slice(300)).toEqual(["understand", "cheap"]);
  });
});

describe("excluded words", () => {
  test("a word due tomorrow and a set-aside word are not offered", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.startWord("go", { dueAt: TOMORROW });
    await learner.startWord("good", { state: "setAside" });

    expect(await listQueuedWords(learner, { newPerDay: 1 })).toEqual(["friend"]);
  });

  test("deactivating a pack stops its new words only", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.startWord("borrow");

    await setPackActive(learner.connection, "A1", false);

    expect(await listQueuedWords(learner)).toEqual(["borrow"]);
  });

  test.each([
    ["verb", ["Go", "good", "friend"]],
    ["noun", ["Go", "go", "good"]],
  ])("with the own %s Go, the pack verb go gives %j", async (partOfSpeech, expected) => {
    const learner = await createLearner();
    await learner.addOwnWord({ english: "Go", partOfSpeech });

    await setPackActive(learner.connection, "A1", true);

    expect(await listQueuedWords(learner)).toEqual(expected);
  });
});

describe("new-word quota", () => {
  test("it is shared by the sessions of one date", async () => {
    const learner = await createLearner({ levels: ["A1"] });

    await learner.answerWord("go", "knew");

    expect(await listQueuedWords(learner)).toEqual(["good", "friend"]);
  });

  test("it starts again on the next date", async () => {
    const learner = await createLearner({ levels: ["A1"] });

    await learner.answerWord("go", "knew");

    expect(await listQueuedWords(learner, { today: TOMORROW })).toEqual([
      "go",
      "good",
      "friend",
      "want",
    ]);
  });

  test("a set-aside word uses none of it", async () => {
    const learner = await createLearner({ levels: ["A1"] });

    await learner.answerWord("go", "setAside");

    expect(await listQueuedWords(learner)).toEqual(["good", "friend", "want"]);
  });

  test("a limit of 0 leaves the due cards", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.startWord("borrow");

    expect(await listQueuedWords(learner, { newPerDay: 0 })).toEqual(["borrow"]);
  });
});

describe("extra practice", () => {
  test("takes the 10 words that are due soonest", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    const words = await listQueuedWords(learner, { newPerDay: 12 });
    for (const [index, english] of words.entries()) {
      await learner.startWord(english, { dueAt: `2027-01-${30 - index}` });
    }

    expect(await listQueuedWords(learner, { mode: "soonestDue" })).toEqual(
      words.slice(2).reverse()
    );
  });

  test("takes the most forgotten words, due or not, lowest box first", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.startWord("go", { lapses: 5, box: 4, dueAt: "2027-02-01" });
    await learner.startWord("good", { lapses: 1, box: 2 });
    await learner.startWord("friend", { lapses: 0 });

    expect(await listQueuedWords(learner, { mode: "mostForgotten" })).toEqual(["good", "go"]);
  });
});

test.each(["daily", "soonestDue", "mostForgotten"])(
  "the %s queue does not read the review log",
  async (mode) => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.answerWord("go", "forgot");
    const statements = recordStatements(learner.connection);

    expect(await listQueuedWords(learner, { mode })).toContain("go");
    expect(statements.join()).not.toContain("reviewLogs");
  }
);
