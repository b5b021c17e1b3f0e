import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

/** The phone's text size, until the test ends. */
export function setTextScale(fontScale: number): void {
  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }));
}
