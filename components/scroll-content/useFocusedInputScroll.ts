import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import {
  type FocusEvent,
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from "react-native";

const INPUT_MARGIN = 32;

/**
 * Returns the props that make a scroll view keep its focused input above the keyboard.
 * `KeyboardAvoidingView` shrinks the scroll view and does not scroll it.
 */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>) {
  const inputRef = useRef<FocusEvent["target"]>(null);
  const offsetRef = useRef(0);

  function scrollToInput() {
    const scrollView = scrollRef.current;
    if (!scrollView || !Keyboard.isVisible()) {
      return;
    }
    inputRef.current?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) =>
      scrollView.getNativeScrollRef()?.measureInWindow((_x, y, _width, height) => {
        const overlap = inputY + inputHeight + INPUT_MARGIN - (y + height);
        if (overlap > 0) {
          scrollView.scrollTo({ y: offsetRef.current + overlap });
        }
      })
    );
  }

  const handleKeyboardShow = useEffectEvent(scrollToInput);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    // On Android the scroll view shrinks only after `keyboardDidShow`.
    onLayout: scrollToInput,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onFocus: (event: FocusEvent) => {
      inputRef.current = event.target;
      scrollToInput();
    },
    onBlur: () => {
      inputRef.current = null;
    },
  };
}
