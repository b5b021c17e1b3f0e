import { useOnline } from "@dish/app/provider/network/use-online";
import { useState } from "react";

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Offline, a refetch waits for the network, so the spinner does not wait for it. */
export function usePullToRefresh(refetch: () => unknown): PullToRefresh {
  const online = useOnline();
  const [isPulled, setPulled] = useState(false);

  async function onRefresh() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  return { refreshing: isPulled && online, onRefresh };
}
