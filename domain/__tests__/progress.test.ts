import { buildNewProgress, buildProgress, TODAY } from "@/test/builders";

import { resetToFirstBox, restoreFromSetAside, setAside } from "../progress";
import { isDue } from "../scheduler";

test("a reset makes a word due today in box 1 and keeps its ease and lapses", () => {
  const progress = buildProgress({ box: 5, ease: 2.4, lapses: 3, dueAt: "2027-03-01" });

  expect(resetToFirstBox(progress, TODAY)).toMatchObject({
    state: "learning",
    box: 1,
    dueAt: TODAY,
    ease: 2.4,
    lapses: 3,
  });
});

test("a set-aside word is never due", () => {
  expect(isDue(setAside(buildProgress({ dueAt: TODAY })), TODAY)).toBe(false);
});

test("a restored word returns to its box and due date", () => {
  const progress = buildProgress({ box: 4, dueAt: "2027-01-18" });

  expect(restoreFromSetAside(setAside(progress))).toEqual(progress);
});

test("a restored word that was never reviewed is new again", () => {
  expect(restoreFromSetAside(setAside(buildNewProgress()))).toEqual(buildNewProgress());
});
