import { useAccount } from "@dish/app/provider/session/hooks";
import { premiumOffers } from "@dish/domain/coins/prices";
import { PressableCard } from "@dish/ui/src/elements/card";
import { ProgressBar } from "@dish/ui/src/elements/progress-bar";
import { Text } from "@dish/ui/src/elements/text";
import { Crown } from "@dish/ui/src/icons/crown";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

/** What the balance is on its way to, or already buys. */
export function BalanceGoal(): ReactNode {
  const { t } = useLingui();
  const { coins } = useAccount();
  const price = premiumOffers.week.coins;
  const enough =
    coins < premiumOffers.month.coins
      ? t`${coins} coins: enough for a week of Premium`
      : t`${coins} coins: enough for a month of Premium`;
  const words = coins < price ? t`${coins} of ${price} coins for a week of Premium` : enough;
  return (
    <PressableCard
      role="link"
      className="flex-row items-center gap-3"
      onPress={() => router.push("/shop")}
    >
      <Crown size={24} className="text-gold" />
      <View className="flex-1 gap-1.5">
        <Text variant="label">{words}</Text>
        <ProgressBar label={words} value={coins} max={price} barClassName="bg-star" />
      </View>
    </PressableCard>
  );
}
