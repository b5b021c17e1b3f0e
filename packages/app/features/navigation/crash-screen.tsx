import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Screen } from "@dish/ui/src/elements/screen";
import { TriangleAlert } from "@dish/ui/src/icons/triangle-alert";
import { t } from "@lingui/core/macro";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

/** Replaces the providers too, so it may use none of them. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen className="justify-center">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t`The app ran into a problem`}
        message={t`Your drafts are safe on this device.`}
      >
        <Button onPress={retry}>{t`Retry`}</Button>
      </EmptyState>
    </Screen>
  );
}
