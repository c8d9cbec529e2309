import { z } from "zod";

import { toEnglishKey, type Word } from "./word";
import { normalizeInput, wordInputSchema } from "./wordInput";

/** A chip field: the committed chips, and the text that is still being typed. */
export type ChipsValue = { items: string[]; draft: string };

const SEPARATOR_PATTERN = /[,;\n]/;

/** Turns the draft into chips, without empty and repeated ones. */
export function commitDraft({ items, draft }: ChipsValue): ChipsValue {
  const candidates = [...items, ...draft.split(SEPARATOR_PATTERN).map(normalizeInput)];
  const keys = candidates.map(toEnglishKey);
  return {
    items: candidates.filter(
      (item, index) => item !== "" && keys.indexOf(toEnglishKey(item)) === index
    ),
    draft: "",
  };
}

/** Commits the text before the last separator, and keeps the rest as the draft. */
export function changeDraft({ items }: ChipsValue, text: string): ChipsValue {
  const parts = text.split(SEPARATOR_PATTERN);
  const draft = parts.pop() ?? "";
  return { ...commitDraft({ items, draft: parts.join() }), draft: draft.trimStart() };
}

const chipsSchema = z
  .object({ items: z.array(z.string()), draft: z.string() })
  .transform((value) => commitDraft(value).items)
  .pipe(wordInputSchema.shape.synonyms);

/** Parses the form's values to a `WordInput`. A draft counts as a chip. */
export const wordFormSchema = wordInputSchema.extend({
  synonyms: chipsSchema,
  antonyms: chipsSchema,
});
export type WordFormValues = z.input<typeof wordFormSchema>;

export function toWordFormValues(word: Partial<Word>): WordFormValues {
  return {
    english: word.english ?? "",
    partOfSpeech: word.partOfSpeech ?? null,
    turkish: word.turkish ?? "",
    synonyms: { items: word.synonyms ?? [], draft: "" },
    antonyms: { items: word.antonyms ?? [], draft: "" },
    example: word.example ?? "",
    exampleTurkish: word.exampleTurkish ?? "",
    level: word.level ?? null,
  };
}

/** Returns `values` with each empty field taken from `suggestion`. */
export function fillEmptyFields(values: WordFormValues, suggestion: Partial<Word>): WordFormValues {
  const suggested = toWordFormValues(suggestion);
  const hasExample = values.example.trim() !== "";
  const hasExampleTurkish = values.exampleTurkish.trim() !== "";
  const chooseChips = (field: "synonyms" | "antonyms") =>
    commitDraft(values[field]).items.length > 0 ? values[field] : suggested[field];
  return {
    ...values,
    partOfSpeech: values.partOfSpeech ?? suggested.partOfSpeech,
    turkish: values.turkish.trim() === "" ? suggested.turkish : values.turkish,
    synonyms: chooseChips("synonyms"),
    antonyms: chooseChips("antonyms"),
    example: hasExample ? values.example : suggested.example,
    // The suggested translation belongs to the suggested example, and not to the learner's own.
    exampleTurkish:
      hasExample || hasExampleTurkish ? values.exampleTurkish : suggested.exampleTurkish,
  };
}
