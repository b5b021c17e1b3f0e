import { SignInFlow } from "@dish/app/components/sign-in/flow";
import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { onSessionEnd } from "@dish/app/provider/session/session";
import { updateRequiredAtom } from "@dish/app/provider/session/state";
import { router, Stack, usePathname } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useAtomValue } from "jotai";
import { type ComponentProps, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { renewHistoryEntry } from "./history-entry";
import { Scene } from "./scene";
import { Suspended } from "./suspended";
import { UpdateRequired } from "./update-required";

const OPEN_WHEN_SUSPENDED = /^\/?(settings|my-reviews|notifications|coin-history|business)/;

/** What stands in the way of a route, if anything. */
function useObstacle(route: string): ReactNode | undefined {
  const session = useCurrentSession();
  const updateRequired = useAtomValue(updateRequiredAtom);
  if (updateRequired) return <UpdateRequired />;
  if (session === undefined) return null;
  if (session === null) return <SignInFlow />;
  const reason = session.account.suspensionReason;
  return reason === null || OPEN_WHEN_SUSPENDED.test(route) ? undefined : (
    <Suspended reason={reason} />
  );
}

function Admitted({ route, children }: { route: string; children: ReactNode }) {
  return useObstacle(route) === undefined ? <Scene>{children}</Scene> : null;
}

function Cover() {
  const obstacle = useObstacle(usePathname());
  if (obstacle === undefined) return null;
  return <View className="absolute inset-0 bg-background">{obstacle}</View>;
}

/**
 * The root stack. Sign-in covers the route instead of replacing it, so a link survives signing in,
 * and Android's own navigation to the redirect does not unmount the flow that waits for it.
 */
export function GuardedStack(props: ComponentProps<typeof Stack>): ReactNode {
  useEffect(() => void maybeCompleteAuthSession(), []);

  const isSignedIn = Boolean(useCurrentSession());
  useEffect(() => {
    if (isSignedIn) renewHistoryEntry();
  }, [isSignedIn]);

  useEffect(
    () =>
      onSessionEnd(({ reason }) => {
        if (reason !== "signed_out") return;
        if (router.canDismiss()) router.dismissAll();
        router.replace("/");
      }),
    [],
  );

  return (
    <View className="flex-1">
      <Stack
        {...props}
        screenLayout={({ route, children }) => <Admitted route={route.name}>{children}</Admitted>}
      />
      <Cover />
    </View>
  );
}
