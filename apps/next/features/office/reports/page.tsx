"use client";

import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listReportGroups } from "@dish/domain/moderation/endpoints";
import { PagedRows } from "@dish/next/features/office/paged-rows";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Heading } from "@dish/ui/src/elements/text";
import { Flag } from "@dish/ui/src/icons/flag";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { GroupCard } from "./group-card";

export function ReportsPage(): ReactNode {
  const { t } = useLingui();
  const query = usePagedQuery(listReportGroups, {}, { staleTime: 0 });
  return (
    <>
      <Heading level={1}>{t`Reports`}</Heading>
      <PagedRows query={query} empty={<EmptyState icon={Flag} title={t`No open reports`} />}>
        {query.items.map((group, position) => (
          <GroupCard
            key={`${group.targetType} ${group.targetId}`}
            group={group}
            position={position}
          />
        ))}
      </PagedRows>
    </>
  );
}
