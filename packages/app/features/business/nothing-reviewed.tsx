import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function NothingReviewed(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={Utensils}
      title={t`No dish has been reviewed here yet`}
      message={t`Your dishes appear as diners rate them. Tell your guests about the app.`}
    />
  );
}
