import fc from "fast-check";

import { containsWord, findWordMatches } from "../inflection";

test.each([
  ["go", "She went home."],
  ["go", "GO away!"],
  ["child", "The children are asleep."],
  ["child", "It is the child’s room."],
  ["look after", "He looked after the dog."],
  ["borrow", "He borrowed me his pen."],
  ["study", "She studies law."],
  ["stop", "The bus is stopping."],
  ["leave", "The train leaves at six."],
  ["big", "It is the biggest room."],
  ["good", "This one is better."],
  ["hope", "I hoped to see you."],
  ["hope", "I am hoping to see you."],
  ["hate", "She hated the noise."],
  ["fulfill", "He fulfilled his promise."],
  ["selfie", "They took some selfies."],
  ["text", "She texted me."],
  ["vape", "He stopped vaping."],
  ["cute", "This kitten is cuter."],
  ["well-known", "The song is well known."],
  ["o'clock", "It is five o’clock."],
  ["café", "We met at the cafe."],
  ["constructor", "Both constructors failed."],
])("finds %j in %j", (english, sentence) => {
  expect(containsWord(sentence, english)).toBe(true);
});

test.each([
  ["art", "The party was fun."],
  ["go", "That is good."],
  ["new", "The news is bad."],
  ["see", "Plant a seed."],
  ["hate", "They wear hats."],
  ["car", "She is caring."],
  ["look after", "Look at it after lunch."],
  ["look after", "Take a look"],
  ["object", "constructor toString __proto__ valueOf hasOwnProperty"],
  ["go", ""],
  ["", "Any sentence."],
  ["-", "A dash - here."],
])("does not find %j in %j", (english, sentence) => {
  expect(containsWord(sentence, english)).toBe(false);
});

test("returns the range of each match, in the order of the text", () => {
  const text = "🙂 We went out and looked after the children.";

  const matches = findWordMatches(text, ["child", "look after", "go"]);

  expect(matches.map(({ english, start, end }) => [english, text.slice(start, end)])).toEqual([
    ["go", "went"],
    ["look after", "looked after"],
    ["child", "children"],
  ]);
});

test("finds a word between any two texts", () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      expect(containsWord(`${prefix} went ${suffix}`, "go")).toBe(true);
    })
  );
});

test.each([
  ["Many people came.", "person"],
  ["We walked further.", "far"],
])("%j contains %j, although WordNet lists that form as its own word", (sentence, english) => {
  expect(containsWord(sentence, english)).toBe(true);
});
