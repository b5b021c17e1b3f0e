import { AfterwardsCard } from "@dish/app/components/meets/afterwards-card";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { dismissAfterwards, listOwnMeets } from "@dish/domain/meets/endpoints";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { X } from "@dish/ui/src/icons/x";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

/** One finished meet at a time, until it is put away or a week has passed. */
export function LatestAfterwards(): ReactNode {
  const { t } = useLingui();
  const meet = useApiQuery(listOwnMeets, { query: { when: "afterwards" } }).data?.items[0];
  const dismiss = useApiMutation(dismissAfterwards);
  if (!meet) return null;
  const putAway = (
    <IconButton
      icon={X}
      label={t`Put this away`}
      className="-mt-4 -mr-2"
      disabled={dismiss.isPending}
      onPress={() => dismiss.mutate({ params: { id: meet.id } })}
    />
  );
  return <AfterwardsCard meet={meet} action={putAway} />;
}
