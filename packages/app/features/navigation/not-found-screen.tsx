import { Page } from "@dish/app/components/page/page";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Compass } from "@dish/ui/src/icons/compass";
import { Trans, useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Page not found`}>
      <EmptyState
        icon={Compass}
        title={t`This link leads nowhere`}
        message={t`It may be incomplete or out of date.`}
      >
        <Button onPress={() => router.dismissTo("/")}>
          <Trans>Go to the map</Trans>
        </Button>
      </EmptyState>
    </Page>
  );
}
