import { usePremiumEnd } from "@dish/app/components/coins/use-premium-end";
import { useFriendLink } from "@dish/app/components/people/use-friend-link";
import { TasteMatchesRow } from "@dish/app/components/taste/matches-link";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { formatFigure } from "@dish/app/utils/format";
import { listReceivedInterests } from "@dish/domain/people/endpoints";
import { Badge } from "@dish/ui/src/elements/badge";
import { ListCard } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { Copy } from "@dish/ui/src/icons/copy";
import { Heart } from "@dish/ui/src/icons/heart";
import { LinkIcon } from "@dish/ui/src/icons/link";
import { Lock } from "@dish/ui/src/icons/lock";
import { ShoppingBag } from "@dish/ui/src/icons/shopping-bag";
import { Star } from "@dish/ui/src/icons/star";
import { Trophy } from "@dish/ui/src/icons/trophy";
import { Users } from "@dish/ui/src/icons/users";
import { Wallet } from "@dish/ui/src/icons/wallet";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

export function LinkRow({
  href,
  ...item
}: ComponentProps<typeof ListItem> & { href: Href }): ReactNode {
  return <ListItem onPress={() => router.push(href)} {...item} />;
}

export function DishLinks(): ReactNode {
  const { t } = useLingui();
  return (
    <ListCard>
      <LinkRow icon={Star} title={t`My reviews`} href="/my-reviews" />
      <LinkRow icon={Bookmark} title={t`Want to try`} href="/saved" />
      <LinkRow icon={Trophy} title={t`Achievements`} href="/achievements" />
    </ListCard>
  );
}

function WhoIsInterested() {
  const { t } = useLingui();
  const locked = !usePremiumEnd();
  const count = usePagedQuery(listReceivedInterests).data?.pages[0]?.count;
  const badge = (
    <Badge
      tone="rose"
      icon={locked ? Lock : undefined}
      label={formatFigure(count ?? 0)}
      className="self-center"
    />
  );
  return (
    <LinkRow
      icon={Heart}
      title={t`Who’s interested`}
      subtitle={locked ? t`Names are shown with Premium` : undefined}
      trailing={count ? badge : undefined}
      href="/interested"
    />
  );
}

export function PeopleLinks(): ReactNode {
  const { t } = useLingui();
  const { copy, isBusy } = useFriendLink();
  return (
    <ListCard>
      <TasteMatchesRow />
      <WhoIsInterested />
      <LinkRow icon={Users} title={t`Friends`} href="/friends" />
      <ListItem
        icon={LinkIcon}
        title={t`Copy friend link`}
        trailing={<Copy size={18} className="text-muted-foreground" />}
        disabled={isBusy}
        onPress={copy}
      />
    </ListCard>
  );
}

export function RewardLinks(): ReactNode {
  const { t } = useLingui();
  return (
    <ListCard>
      <LinkRow icon={ShoppingBag} title={t`Shop`} href="/shop" />
      <LinkRow icon={Wallet} title={t`Coin history`} href="/coin-history" />
    </ListCard>
  );
}
