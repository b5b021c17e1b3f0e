import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import type { ServerInfo } from "@dish/domain/server/endpoints";
import { useQueries } from "@tanstack/react-query";
import { fetchDiscoveryAsync } from "expo-auth-session";
import type { Authorization } from "./authorize";

export interface SignInProvider {
  name: string;
  /** Undefined until the provider's discovery document has arrived. */
  authorization: Authorization | undefined;
}

interface SignInOptions {
  info: ServerInfo | undefined;
  providers: SignInProvider[];
  unreachable: "offline" | "provider_unavailable" | null;
  retry: () => void;
}

/** Discovery is fetched ahead, because a browser opens a popup only right on the tap. */
export function useSignInOptions(): SignInOptions {
  const server = useServerInfo();
  const listed = server.data?.providers ?? [];
  const discoveries = useQueries({
    queries: listed.map(({ issuer }) => ({
      queryKey: ["discovery", issuer],
      queryFn: () => fetchDiscoveryAsync(issuer.replace(/\/$/, "")),
    })),
  });
  const failed = [server, ...discoveries].filter(
    (query) => !query.data && (query.isError || query.isPaused),
  );
  const unreachable = server.data ? "provider_unavailable" : "offline";

  return {
    info: server.data,
    providers: listed.map(({ name, clientIds: [clientId = ""] }, index) => {
      const discovery = discoveries[index]?.data;
      return { name, authorization: discovery && { clientId, discovery } };
    }),
    unreachable: failed.length > 0 ? unreachable : null,
    retry: () => {
      for (const query of failed) void query.refetch();
    },
  };
}
