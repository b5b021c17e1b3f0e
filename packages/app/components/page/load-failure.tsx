import { hasCode } from "@dish/app/utils/api/api-error";
import { problemWords } from "@dish/app/utils/api/problem-words";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Compass } from "@dish/ui/src/icons/compass";
import { WifiOff } from "@dish/ui/src/icons/wifi-off";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

interface LoadFailureProps {
  /** Null when nothing was tried, for want of a network. */
  error: unknown;
  onRetry: () => void;
}

export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactNode {
  const { t } = useLingui();
  if (hasCode(error, "not_found", "invalid")) {
    return (
      <EmptyState
        icon={Compass}
        tone="neutral"
        title={t`Nothing here`}
        message={t`It may have been removed, or the link may be wrong.`}
      />
    );
  }
  const words =
    error === null || hasCode(error, "offline")
      ? {
          icon: WifiOff,
          title: t`You are offline`,
          message: t`This will load once you are back online.`,
        }
      : { icon: CircleAlert, title: t`This could not be loaded`, message: problemWords(error) };
  return (
    <EmptyState tone="warning" {...words}>
      <Button variant="outline" onPress={onRetry}>
        <Trans>Retry</Trans>
      </Button>
    </EmptyState>
  );
}
