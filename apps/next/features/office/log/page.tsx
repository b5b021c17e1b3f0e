"use client";

import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listModerationLog } from "@dish/domain/moderation/endpoints";
import { PagedRows } from "@dish/next/features/office/paged-rows";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Heading } from "@dish/ui/src/elements/text";
import { ListIcon } from "@dish/ui/src/icons/list";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { EntryRow } from "./entry-row";

export function LogPage(): ReactNode {
  const { t } = useLingui();
  const query = usePagedQuery(listModerationLog, {}, { staleTime: 0 });
  return (
    <>
      <Heading level={1}>{t`Decision log`}</Heading>
      <PagedRows query={query} empty={<EmptyState icon={ListIcon} title={t`No decision yet`} />}>
        <ul>
          {query.items.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </ul>
      </PagedRows>
    </>
  );
}
