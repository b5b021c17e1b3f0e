import { useDerivedValue } from "react-native-reanimated";

const offset = { top: 0, bottom: 0, left: 0, right: 0 };

/**
 * A browser measures a covered screen as 0, and the sheet would fall from its top on every return.
 * It takes a given height in place of its own measure only as a modal, which is otherwise the same.
 */
export function useSheetRoom(height: number): object {
  return {
    $modal: true,
    containerLayoutState: useDerivedValue(() => ({ height, offset }), [height]),
  };
}
