import { screen } from "@testing-library/react-native";

/** Returns the accessibility labels that match `pattern`, in screen order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

/** Returns the English word of the card or the word detail on screen. */
export function getHeadword(): string | undefined {
  const headings = screen.getAllByRole("heading");
  return headings.find(({ props }) => props.accessibilityLanguage === "en")?.props.children;
}
