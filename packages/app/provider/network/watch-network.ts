import { apiFailures } from "@dish/app/utils/api/call";
import { serverUrl } from "@dish/app/utils/api/server";
import { getHealth } from "@dish/domain/server/endpoints";
import { MINUTE_MS, SECOND_MS } from "@dish/domain/time/durations";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells TanStack Query when the server is reachable and when the app is in front. */
export function watchNetwork(): () => void {
  // Left to its defaults, netinfo pings Google. Configuring drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: serverUrl() + getHealth.path,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => {
      // A request stays open until its body is read.
      await response.text();
      return response.status < 500;
    },
    reachabilityShortTimeout: 3 * SECOND_MS,
    reachabilityLongTimeout: 5 * MINUTE_MS,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
  const stopFailures = apiFailures.listen(({ code }) => {
    if (code === "offline") void NetInfo.refresh();
  });
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // iOS reports no change of network that happened in the background.
    if (state === "active") void NetInfo.refresh();
  });

  return () => {
    stopNetInfo();
    stopFailures();
    appState.remove();
  };
}
