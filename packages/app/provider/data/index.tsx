import { queryClient } from "@dish/app/provider/query/client";
import { SessionProvider } from "@dish/app/provider/session";
import type { Client } from "@dish/app/provider/session/session";
import { OnPhotoFailure } from "@dish/ui/src/elements/photo";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";

/** A private photo's address expires, and only a new answer brings another. */
function renewIfSigned(url: string): void {
  if (!url.includes("signature=")) return;
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

/** The server's data and the session. It imports no router, so the website uses it too. */
export function DataProvider(props: { client: Client; children: ReactNode }): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <OnPhotoFailure value={renewIfSigned}>
        <SessionProvider {...props} />
      </OnPhotoFailure>
    </QueryClientProvider>
  );
}
