import { countRemainingMessages, createChatCounter } from "../chat";

test.each([
  { chatDay: null, chatUsedToday: 0, expected: 10 },
  { chatDay: "2027-01-11", chatUsedToday: 3, expected: 7 },
  { chatDay: "2027-01-11", chatUsedToday: 12, expected: 0 },
  { chatDay: "2027-01-10", chatUsedToday: 10, expected: 10 },
])("$chatUsedToday used on $chatDay leave $expected on 2027-01-11", ({ expected, ...counter }) => {
  expect(countRemainingMessages(counter, "2027-01-11")).toBe(expected);
});

test("the relay's remaining count becomes that date's used count", () => {
  expect(createChatCounter(4, "2027-01-11")).toEqual({ chatDay: "2027-01-11", chatUsedToday: 6 });
});
