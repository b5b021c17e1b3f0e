"use client";

import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { formatDate, formatTime } from "@dish/app/utils/format";
import { listModerationLog } from "@dish/domain/moderation/endpoints";
import { Badge } from "@dish/ui/src/elements/badge";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Heading } from "@dish/ui/src/elements/text";
import { ListIcon } from "@dish/ui/src/icons/list";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { PagedRows } from "../paged-rows";
import { Row } from "../row";
import { actionNames, subjectNames } from "../words";

type Names = Record<string, MessageDescriptor>;

const decisionNames: Names = {
  ...actionNames,
  approved: msg`Approve`,
  rejected: msg`Reject`,
  dismiss: msg`Dismiss the reports`,
  reinstate: msg`Lift the suspension`,
  rename: msg`Rename`,
  merge: msg`Merge`,
  restore: msg`Put back on the map`,
};

export function LogPage(): ReactNode {
  const { t } = useLingui();
  const query = usePagedQuery(listModerationLog, {}, { staleTime: 0 });
  const nameIn = (names: Names, code: string) => (names[code] ? t(names[code]) : code);
  return (
    <>
      <Heading level={1}>{t`Decision log`}</Heading>
      <PagedRows query={query} empty={<EmptyState icon={ListIcon} title={t`No decision yet`} />}>
        <ul>
          {query.items.map(({ id, action, targetType, targetId, reason, moderator, createdAt }) => (
            <Row
              key={id}
              title={
                <>
                  {nameIn(decisionNames, action)}
                  <Badge label={nameIn(subjectNames, targetType)} />
                </>
              }
              lines={[
                ...(reason ? [reason] : []),
                `${moderator.displayName} · ${formatDate(createdAt)}, ${formatTime(createdAt)}`,
              ]}
            >
              <code className="select-all text-muted-foreground text-xs">{targetId}</code>
            </Row>
          ))}
        </ul>
      </PagedRows>
    </>
  );
}
