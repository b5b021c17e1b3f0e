import { Card } from "@dish/ui/src/elements/card";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Coins } from "@dish/ui/src/icons/coins";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Page } from "../../components/page";
import { useAccount } from "../../provider/session/hooks";
import { BoostSection } from "./boost-section";
import { CoinPacks } from "./coin-packs";
import { PremiumSection } from "./premium-section";
import { coinsInWords } from "./words";

export function ShopScreen(): ReactNode {
  const { t } = useLingui();
  const balance = coinsInWords(useAccount().coins);
  return (
    <Page title={t`Shop`} backTo="/profile" className="gap-6">
      <Card className="py-1">
        <ListItem
          leading={<IconDisc icon={Coins} tone="gold" />}
          title={t`You have ${balance}`}
          subtitle={t`Coin history`}
          onPress={() => router.push("/coin-history")}
        />
      </Card>
      <CoinPacks />
      <PremiumSection />
      <BoostSection />
    </Page>
  );
}
