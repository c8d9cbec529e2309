import { renderHook } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { useFocusedInputScroll } from "../useFocusedInputScroll";

function createView(y, height) {
  return { measureInWindow: (callback) => callback(0, y, 390, height) };
}

/** The scroll view spans y = 100 to 400, and is scrolled by 50. */
function focusInputAt(inputY) {
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  const scrollView = { getNativeScrollRef: () => createView(100, 300), scrollTo: jest.fn() };
  const { result } = renderHook(() => useFocusedInputScroll({ current: scrollView }));
  result.current.onScroll({ nativeEvent: { contentOffset: { y: 50 } } });
  result.current.onFocus({ target: createView(inputY, 44) });
  return scrollView;
}

test("an input below the visible area is scrolled into it, with a margin", () => {
  expect(focusInputAt(500).scrollTo).toHaveBeenCalledWith({ y: 50 + 144 + 32 });
});

test("a visible input is not scrolled", () => {
  expect(focusInputAt(200).scrollTo).not.toHaveBeenCalled();
});
