import { screen } from "@testing-library/react-native";

/** The testing library's role query and `toBeChecked` recognize only the iOS switch. */
export function isSwitchOn(label: string): boolean {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}
