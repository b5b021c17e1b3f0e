import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { queryClient } from "../query/client";
import { SessionProvider } from "../session";
import type { Client } from "../session/session";

/** The server's data and the session. It imports no router, so the website uses it too. */
export function DataProvider(props: { client: Client; children: ReactNode }): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <SessionProvider {...props} />
    </QueryClientProvider>
  );
}
