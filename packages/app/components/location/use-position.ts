import { atom, useAtomValue, useSetAtom } from "jotai";
import { AppState } from "react-native";
import { readPosition } from "./device-position";
import { leaveOldViewAtom } from "./last-view";
import { FIX_PATIENCE_MS, type PositionReading } from "./reading";

const SEARCHING: PositionReading = { status: "searching", position: null };

const readingAtom = atom<PositionReading>({ status: "checking", position: null });

const positionAtom = atom(
  (get) => get(readingAtom),
  async (get, set, mayAsk: boolean): Promise<PositionReading> => {
    const patience = setTimeout(() => {
      if (get(readingAtom).status === "checking") set(readingAtom, SEARCHING);
    }, FIX_PATIENCE_MS);
    const reading = await readPosition(mayAsk).catch(
      (): PositionReading => ({ status: "failed", position: null }),
    );
    clearTimeout(patience);
    // Going underground must not cost the position that was found at the door.
    if (reading.status !== "failed" || !get(readingAtom).position) set(readingAtom, reading);
    if (reading.position) set(leaveOldViewAtom, reading.position);
    return reading;
  },
);

positionAtom.onMount = (refresh) => {
  void refresh(false);
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void refresh(false);
  });
  return () => subscription?.remove();
};

/** The device's position, read again whenever the app comes back. It never prompts. */
export function usePosition(): PositionReading {
  return useAtomValue(positionAtom);
}

/** Reads the position now, asking for permission if need be. Call it only on a tap. */
export function useAskPosition(): () => Promise<PositionReading> {
  const refresh = useSetAtom(positionAtom);
  return () => refresh(true);
}
