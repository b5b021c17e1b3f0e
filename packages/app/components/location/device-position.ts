import * as Location from "expo-location";
import { Linking } from "react-native";
import { FIX_MAX_AGE_MS, FIX_TIMEOUT_MS, found, type PositionReading } from "./reading";

/** expo-location has no timeout of its own, and indoors a fix may never come. */
function freshFix(mayAsk: boolean): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: mayAsk })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export async function readPosition(mayAsk: boolean): Promise<PositionReading> {
  const { granted, canAskAgain } = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return { status: canAskAgain ? "unasked" : "blocked", position: null };
  const fix =
    (await Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE_MS })) ??
    (await freshFix(mayAsk));
  return fix ? found(fix.coords) : { status: "failed", position: null };
}

export const openLocationSettings: (() => void) | undefined = () => void Linking.openSettings();
