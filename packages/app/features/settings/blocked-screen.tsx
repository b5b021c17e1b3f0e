import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { PersonAvatar } from "@dish/app/components/people/avatar";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listBlockedPeople, unblockPerson } from "@dish/domain/people/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { toast } from "@dish/ui/src/elements/toast";
import { Ban } from "@dish/ui/src/icons/ban";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

function BlockedPerson({ id, displayName: knownName }: { id: string; displayName: string }) {
  const { t } = useLingui();
  const displayName = knownName || t`A member`;
  const unblock = useApiMutation(unblockPerson, {
    onSuccess: () => toast.success(t`${displayName} is unblocked`),
  });
  return (
    <ListItem
      title={displayName}
      leading={<PersonAvatar person={null} />}
      trailing={
        <Button
          variant="outline"
          size="sm"
          aria-label={t`Unblock ${displayName}`}
          loading={unblock.isPending}
          onPress={() => unblock.mutate({ params: { id } })}
        >
          {t`Unblock`}
        </Button>
      }
    />
  );
}

export function BlockedScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Blocked people`} backTo="/settings" scroll={false}>
      <PagedList
        query={usePagedQuery(listBlockedPeople)}
        gap={0}
        renderItem={(person) => <BlockedPerson {...person} />}
        empty={
          <EmptyState
            icon={Ban}
            tone="neutral"
            title={t`You have blocked nobody`}
            message={t`You can block anyone from their profile. You then no longer see each other.`}
          />
        }
      />
    </Page>
  );
}
