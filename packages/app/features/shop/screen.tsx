import { coinsInWords } from "@dish/app/components/coins/words";
import { Page } from "@dish/app/components/page/page";
import { useAccount } from "@dish/app/provider/session/hooks";
import { ListCard } from "@dish/ui/src/elements/card";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Coins } from "@dish/ui/src/icons/coins";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BoostSection } from "./boost-section";
import { CoinPacks } from "./coin-packs";
import { PremiumSection } from "./premium-section";

const SECTIONS = [
  { name: "coins", Content: CoinPacks },
  { name: "premium", Content: PremiumSection },
  { name: "boost", Content: BoostSection },
];

/** `?for=premium` or `?for=boost` puts on top what the person came for. */
export function ShopScreen(): ReactNode {
  const { t } = useLingui();
  const balance = coinsInWords(useAccount().coins);
  const wanted = useLocalSearchParams<{ for?: string }>().for;
  const sections = [
    ...SECTIONS.filter(({ name }) => name === wanted),
    ...SECTIONS.filter(({ name }) => name !== wanted),
  ];
  return (
    <Page title={t`Shop`} backTo="/profile" className="gap-6">
      <ListCard>
        <ListItem
          leading={<IconDisc icon={Coins} tone="gold" />}
          title={t`You have ${balance}`}
          subtitle={t`Coin history`}
          onPress={() => router.push("/coin-history")}
        />
      </ListCard>
      {sections.map(({ name, Content }) => (
        <Content key={name} />
      ))}
    </Page>
  );
}
