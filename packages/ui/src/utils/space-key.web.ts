import type { KeyboardEvent } from "react";

/** react-native-web lets Space press a button, but not a radio, a checkbox or a tab. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " " || event.target !== event.currentTarget) return;
      event.preventDefault();
      onPress();
    },
  };
}
