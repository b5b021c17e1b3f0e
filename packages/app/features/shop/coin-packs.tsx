import { coinsInWords } from "@dish/app/components/coins/words";
import { QueryView } from "@dish/app/components/page/query-view";
import { useCheckout } from "@dish/app/provider/billing/use-checkout";
import { useProducts } from "@dish/app/provider/billing/use-products";
import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { formatMoney } from "@dish/app/utils/format";
import { type CoinPackId, coinPackIds, coinsInPack } from "@dish/domain/coins/products";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { PressableCard } from "@dish/ui/src/elements/card";
import { Section } from "@dish/ui/src/elements/section";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { Coins } from "@dish/ui/src/icons/coins";
import { Info } from "@dish/ui/src/icons/info";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

interface PackProps {
  id: CoinPackId;
  price: string;
  disabled: boolean;
  onPress: () => void;
}

function Pack({ id, price, ...press }: PackProps) {
  const { t } = useLingui();
  const coins = coinsInWords(coinsInPack[id]);
  return (
    <PressableCard
      aria-label={t`Buy ${coins} for ${price}`}
      className="grow basis-2/5 items-center gap-1"
      {...press}
    >
      <Coins className="text-gold" />
      <Text variant="strong" className="text-center">
        {coins}
      </Text>
      <Text className="font-semibold text-teal">{price}</Text>
    </PressableCard>
  );
}

function NothingForSale() {
  const { t } = useLingui();
  return (
    <View className="gap-3">
      <Banner
        icon={Info}
        title={t`Coins are not for sale here`}
        message={t`You can still earn them by reviewing dishes and hosting meals.`}
      />
      <Button variant="outline" onPress={() => router.push("/achievements")}>
        {t`See how to earn coins`}
      </Button>
    </View>
  );
}

export function CoinPacks(): ReactNode {
  const { t } = useLingui();
  const server = useServerInfo();
  const products = useProducts();
  const { buy, restore } = useCheckout((id: CoinPackId) => {
    const coins = coinsInWords(coinsInPack[id]);
    toast.success(t`Added to your balance: ${coins}`);
  });

  return (
    <QueryView
      query={server.data ? products : { ...server, data: undefined }}
      skeleton={<Skeleton className="h-52" />}
      empty={<NothingForSale />}
    >
      {(listed) => (
        <Section title={t`Coin packs`}>
          <View className="flex-row flex-wrap gap-3">
            {coinPackIds.map((id) => {
              const product = listed.find((one) => one.id === id);
              return product ? (
                <Pack
                  key={id}
                  id={id}
                  price={formatMoney(product.price, product.currency)}
                  disabled={buy.isPending}
                  onPress={() => buy.mutate(id)}
                />
              ) : null;
            })}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="muted" className="shrink">
              {server.data?.billing === "local"
                ? t`Demo: no money is taken.`
                : t`Coins never expire.`}
            </Text>
            <Button
              variant="link"
              size="sm"
              className="-mx-3"
              loading={restore.isPending}
              onPress={() => restore.mutate()}
            >
              {t`Restore purchases`}
            </Button>
          </View>
        </Section>
      )}
    </QueryView>
  );
}
