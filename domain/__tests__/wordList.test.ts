import { normalizeSearchText } from "../search";
import { EMPTY_WORD_FILTER, searchWords } from "../wordList";

function buildItem(english, turkish, fields = {}) {
  return {
    english,
    turkish,
    searchEnglish: normalizeSearchText(english),
    searchTurkish: normalizeSearchText(turkish),
    level: "A1",
    source: "pack",
    state: "new",
    box: 1,
    isActive: true,
    ...fields,
  };
}

function searchItems(items, filter) {
  return searchWords(items, { ...EMPTY_WORD_FILTER, ...filter });
}

function listMatches(items, filter) {
  return searchItems(items, filter).words.map((item) => item.english);
}

describe("search", () => {
  const items = [
    buildItem("light", "ışık"),
    buildItem("thin", "ince"),
    buildItem("ice", "buz"),
    buildItem("café", "kafe"),
    buildItem("o'clock", "saat"),
    buildItem("look after", "göz kulak olmak"),
    buildItem("certainly", "%100"),
    buildItem("underscore", "alt çizgi (_)"),
  ];

  test.each([
    ["IŞIK", "light"],
    ["isik", "light"],
    ["İNCE", "thin"],
    ["I\u0307NCE", "thin"],
    ["ICE", "ice"],
    ["ıce", "ice"],
    ["cafe", "café"],
    ["o’clock", "o'clock"],
    ["  look   after ", "look after"],
    ["GOZ", "look after"],
    ["%", "certainly"],
    ["_", "underscore"],
  ])("%j finds only %j", (query, english) => {
    expect(listMatches(items, { query })).toEqual([english]);
  });

  test("a regular expression is literal text", () => {
    expect(listMatches(items, { query: ".*" })).toEqual([]);
  });

  test("a blank query lists every word", () => {
    expect(listMatches(items, { query: " " })).toHaveLength(items.length);
  });
});

describe("ranking", () => {
  test("exact matches come first, then prefixes, then the rest", () => {
    const items = [
      buildItem("party", "parti"),
      buildItem("artist", "sanatçı"),
      buildItem("art", "sanat"),
    ];

    expect(listMatches(items, { query: "art" })).toEqual(["art", "artist", "party"]);
  });

  test("each of several Turkish meanings can be an exact match", () => {
    const items = [buildItem("examine", "incelemek"), buildItem("thin", "zayıf, ince (nesne)")];

    expect(listMatches(items, { query: "ince" })).toEqual(["thin", "examine"]);
  });
});

describe("filters", () => {
  const items = [
    buildItem("go", "gitmek"),
    buildItem("good", "iyi", { state: "learning", box: 1 }),
    buildItem("cheap", "ucuz", { state: "learning", box: 3, level: "A2" }),
    buildItem("friend", "arkadaş", { state: "setAside", box: 3 }),
    buildItem("resilient", "dayanıklı", { state: "learning", box: 3, source: "own", level: null }),
    buildItem("whereas", "oysa", { level: "B2", isActive: false }),
  ];

  test.each([
    [{ statuses: [1] }, ["good"]],
    [{ statuses: [3] }, ["cheap", "resilient"]],
    [{ statuses: ["new"] }, ["go"]],
    [{ statuses: [1, "setAside"] }, ["good", "friend"]],
    [{ levels: ["A2", "B2"] }, ["cheap"]],
    [{ isOwnOnly: true }, ["resilient"]],
    [{ statuses: [1, 3], levels: ["A1"] }, ["good"]],
    [{ statuses: [3], query: "ucuz" }, ["cheap"]],
  ])("%j lists %j", (filter, expected) => {
    expect(listMatches(items, filter)).toEqual(expected);
  });

  test("a match in an inactive pack is reported and not listed", () => {
    expect(searchItems(items, { query: "oysa" })).toMatchObject({
      words: [],
      inactiveMatch: { english: "whereas" },
    });
  });

  test("matches that a filter hides are counted", () => {
    expect(searchItems(items, { query: "go", isOwnOnly: true }).filteredOutCount).toBe(2);
  });
});
