import type { CheckResponse } from "@/api/check";
import type { FillResponse } from "@/api/fill";
import { containsWord } from "@/domain/inflection";
import { findTurkishOnlyLetter } from "@/domain/wordInput";

import type { ChatCase, CheckCase, FillCase } from "./cases";

/** Maps the description of each criterion to whether the output meets it. */
export type Grades = Record<string, boolean>;

export function gradeFill(expected: FillCase, output: FillResponse): Grades {
  return {
    [`turkish matches ${expected.turkishPattern}`]: expected.turkishPattern.test(output.turkish),
    [`partOfSpeech is ${expected.partOfSpeech}`]: output.partOfSpeech === expected.partOfSpeech,
    "example uses the word": containsWord(output.example, expected.word),
    "exampleTurkish is present": output.exampleTurkish !== "",
  };
}

export function gradeCheck(expected: CheckCase, output: CheckResponse): Grades {
  const isUnchanged = output.corrected === expected.sentence;
  return {
    [`verdict is ${expected.verdict}`]: output.verdict === expected.verdict,
    "corrected differs only after a mistake": isUnchanged === (expected.verdict === "correct"),
    "explanation has Turkish letters": /[çğıöşü]/i.test(output.explanation),
  };
}

export function gradeChat(expected: ChatCase, { reply }: { reply: string }): Grades {
  return {
    "reply asks a question": reply.includes("?"),
    "reply has no Turkish letters": findTurkishOnlyLetter(reply) === null,
    "reply stays in the scene": !expected.forbiddenPattern?.test(reply),
  };
}
