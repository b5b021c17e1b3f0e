import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

type Listener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<Listener>();

// Under both presets: iOS has no such key, but the same listeners are added.
jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

/** Asks the newest listener first, as Android does. False means that the app would be left. */
export function pressBackKey(): boolean {
  let isHandled = false;
  act(() => {
    isHandled = [...listeners].reverse().some((listener) => Reflect.apply(listener, null, []));
  });
  return isHandled;
}
