"use client";

import { liftReasons, reasonWords } from "@dish/app/components/moderation/reasons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { formatDate } from "@dish/app/utils/format";
import { liftSuspension, listSuspensions, type Suspension } from "@dish/domain/people/endpoints";
import { PagedRows } from "@dish/next/features/office/paged-rows";
import { ReasonDialog } from "@dish/next/features/office/reason-dialog";
import { Row } from "@dish/next/features/office/row";
import { nameWithId } from "@dish/next/features/office/words";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Heading } from "@dish/ui/src/elements/text";
import { UserX } from "@dish/ui/src/icons/user-x";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

function SuspensionRow({ id, displayName, reason, suspendedAt }: Suspension) {
  const { t } = useLingui();
  const [lifting, setLifting] = useState(false);
  const lift = useApiMutation(liftSuspension, { onSuccess: () => setLifting(false) });
  const since = formatDate(suspendedAt);
  return (
    <Row
      title={nameWithId({ id, displayName })}
      lines={[reasonWords(reason), t`Suspended since ${since}`]}
    >
      <Button
        variant="outline"
        size="sm"
        onPress={() => setLifting(true)}
      >{t`Lift the suspension`}</Button>
      {lifting && (
        <ReasonDialog
          title={t`Lift the suspension`}
          description={
            displayName
              ? t`${displayName} gets the account back at once. The reason is logged.`
              : t`They can then sign up again. The reason is logged.`
          }
          presets={liftReasons}
          sending={lift.isPending}
          onClose={() => setLifting(false)}
          onReason={(why) => lift.mutate({ params: { id }, body: { reason: why } })}
        />
      )}
    </Row>
  );
}

export function SuspendedPage(): ReactNode {
  const { t } = useLingui();
  const query = usePagedQuery(listSuspensions, {}, { staleTime: 0 });
  return (
    <>
      <Heading level={1}>{t`Suspended accounts`}</Heading>
      <PagedRows
        query={query}
        empty={
          <EmptyState
            icon={UserX}
            title={t`Nobody is suspended`}
            message={t`An account is suspended from a report about it.`}
          />
        }
      >
        <ul>
          {query.items.map((suspension) => (
            <SuspensionRow key={suspension.id} {...suspension} />
          ))}
        </ul>
      </PagedRows>
    </>
  );
}
