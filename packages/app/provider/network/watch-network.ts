import { ApiError } from "@dish/app/utils/api/api-error";
import { apiFailures, call } from "@dish/app/utils/api/call";
import { getHealth } from "@dish/domain/server/endpoints";
import { SECOND_MS } from "@dish/domain/time/durations";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

const PING_AGAIN_MS = 3 * SECOND_MS;

const isOutage = (error: unknown) =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);

/** Tells TanStack Query when the server is reachable and when the app is in front. */
export function watchNetwork(): () => void {
  let state: "idle" | "pinging" | "stopped" = "idle";
  let nextPing: ReturnType<typeof setTimeout> | undefined;

  async function ping() {
    if (state !== "idle") return;
    state = "pinging";
    clearTimeout(nextPing);
    const failure = await call(getHealth).then(
      () => undefined,
      (error: unknown) => error,
    );
    if (state !== "pinging") return;
    state = "idle";
    onlineManager.setOnline(!isOutage(failure));
    if (isOutage(failure)) nextPing = setTimeout(ping, PING_AGAIN_MS);
  }

  // Left to its defaults, netinfo pings Google. Configuring drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Its `isInternetReachable` is Android's own verdict on the internet, and not on our server.
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (!onlineManager.isOnline()) void ping();
  });
  const stopFailures = apiFailures.listen((failure) => isOutage(failure) && void ping());
  const appState = AppState.addEventListener("change", (appIs) => {
    focusManager.setFocused(appIs === "active");
    // iOS reports no change of network that happened in the background.
    if (appIs === "active") void NetInfo.refresh();
  });

  return () => {
    state = "stopped";
    clearTimeout(nextPing);
    stopNetInfo();
    stopFailures();
    appState.remove();
  };
}
