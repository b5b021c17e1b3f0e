import { useOnline } from "@dish/app/provider/network/use-online";
import { refetchScreens, refetchTopics } from "@dish/app/provider/query/client";
import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { call } from "@dish/app/utils/api/call";
import { serverUrl } from "@dish/app/utils/api/server";
import { getAccount } from "@dish/domain/account/endpoints";
import type { Topic } from "@dish/domain/http/topics";
import { topicsChangedBy } from "@dish/domain/notifications/changes";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { liveEvents, reconnections } from "./events";
import { keepSocketOpen } from "./socket";

/** A moderator's run of approvals sends events in bursts, and one refetch covers them. */
const BURST_MS = 150;

function connect(token: string): () => void {
  let burst: ReturnType<typeof setTimeout> | undefined;
  const changed = new Set<Topic>();
  const close = keepSocketOpen({
    url: `${serverUrl().replace(/^http/, "ws")}/events`,
    token,
    onReady: () => {
      // Whatever happened before the socket was ready raised no event here.
      refetchScreens();
      reconnections.emit();
    },
    onEvent: (event) => {
      liveEvents.emit(event);
      for (const topic of topicsChangedBy(event)) changed.add(topic);
      burst ??= setTimeout(() => {
        burst = undefined;
        void refetchTopics([...changed]);
        changed.clear();
      }, BURST_MS);
    },
    // A slow first message closes the socket the same way, so a 401 has the last word.
    onSessionEnded: () => void call(getAccount).catch(() => undefined),
  });
  return () => {
    clearTimeout(burst);
    close();
  };
}

export function useLiveConnection(): void {
  const token = useCurrentSession()?.token;
  const online = useOnline();

  useEffect(() => {
    if (!token || !online) return;
    let disconnect = connect(token);
    // A suspended app loses its socket unnoticed, so coming back to the front opens a new one.
    const stopWatchingFocus = focusManager.subscribe((focused) => {
      if (!focused) return;
      disconnect();
      disconnect = connect(token);
    });
    return () => {
      stopWatchingFocus();
      disconnect();
    };
  }, [token, online]);
}
