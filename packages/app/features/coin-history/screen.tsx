import { Medal } from "@dish/app/components/achievements/medal";
import { coinsInWords } from "@dish/app/components/coins/words";
import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { useAccount } from "@dish/app/provider/session/hooks";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listCoinTransactions } from "@dish/domain/coins/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Text } from "@dish/ui/src/elements/text";
import { Coins } from "@dish/ui/src/icons/coins";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EntryRow } from "./entry-row";

function Balance() {
  const { t } = useLingui();
  const { coins } = useAccount();
  return (
    <View className="mb-3 flex-row flex-wrap items-center gap-3 rounded-xl border border-medal bg-gold-soft p-4">
      <Medal icon={Coins} size={48} />
      <View className="shrink grow">
        <Text variant="muted">{t`Your balance`}</Text>
        <Text className="font-bold text-xl">{coinsInWords(coins)}</Text>
      </View>
      <Button size="sm" onPress={() => router.push("/shop")}>{t`Shop`}</Button>
    </View>
  );
}

export function CoinHistoryScreen(): ReactNode {
  const { t } = useLingui();
  const history = usePagedQuery(listCoinTransactions);
  return (
    <Page title={t`Coin history`} backTo="/profile" scroll={false}>
      <PagedList
        query={history}
        gap={0}
        ListHeaderComponent={Balance}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={
          <EmptyState
            icon={Coins}
            tone="gold"
            title={t`No coins have moved yet`}
            message={t`Your first approved review earns some.`}
          >
            <Button onPress={() => router.push("/review/new")}>{t`Rate a dish`}</Button>
          </EmptyState>
        }
      />
    </Page>
  );
}
