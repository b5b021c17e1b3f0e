import { queryClient } from "@dish/app/provider/query/client";
import { SessionProvider } from "@dish/app/provider/session";
import type { Client } from "@dish/app/provider/session/session";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";

/** The server's data and the session. It imports no router, so the website uses it too. */
export function DataProvider(props: { client: Client; children: ReactNode }): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <SessionProvider {...props} />
    </QueryClientProvider>
  );
}
