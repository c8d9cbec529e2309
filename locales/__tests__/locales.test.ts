import { en } from "../en";
import { tr } from "../tr";

/** Lists `[key, text]` pairs. A plural suffix is dropped, because Turkish has one form. */
function listTexts(value, path = "") {
  if (typeof value === "string") {
    return [[path.replace(/_(one|other)$/, ""), value]];
  }
  return Object.entries(value).flatMap(([key, child]) => listTexts(child, `${path}.${key}`));
}

function listPlaceholders(locale) {
  return listTexts(locale).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]);
}

test("every English text has a Turkish one with the same placeholders", () => {
  const turkishPlaceholders = new Map(listPlaceholders(tr));

  for (const [key, placeholders] of listPlaceholders(en)) {
    expect([key, turkishPlaceholders.get(key)]).toEqual([key, placeholders]);
  }
});

test("no text is blank", () => {
  expect(listTexts({ en, tr }).filter(([, text]) => text.trim() === "")).toEqual([]);
});
