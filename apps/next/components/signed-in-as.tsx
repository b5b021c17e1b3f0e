import { useAccount } from "@dish/app/provider/session/hooks";
import { signOut } from "@dish/app/provider/session/session";
import { Button } from "@dish/ui/src/elements/button";
import { Trans } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function SignedInAs(): ReactNode {
  const { displayName } = useAccount();
  return (
    <div className="flex flex-wrap items-center gap-x-1 text-muted-foreground text-sm">
      <span>
        <Trans>Signed in as {displayName}</Trans>
      </span>
      <Button variant="link" size="sm" onPress={signOut}>
        <Trans>Sign out</Trans>
      </Button>
    </div>
  );
}
