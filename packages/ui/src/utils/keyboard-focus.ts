import type { ViewStyle } from "react-native";

/** For a view that hides its overflow. A phone never scrolls one. */
export const NEVER_SCROLLS: ViewStyle = {};

/** Only a browser says whether focus came from the keyboard. */
export function onKeyboardFocus(_onFocus: () => void): object {
  return {};
}
