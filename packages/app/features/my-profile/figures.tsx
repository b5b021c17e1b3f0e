import { usePremiumEnd } from "@dish/app/components/coins/use-premium-end";
import { useAccount } from "@dish/app/provider/session/hooks";
import { formatDate, formatFigure } from "@dish/app/utils/format";
import { PressableCard } from "@dish/ui/src/elements/card";
import { Text } from "@dish/ui/src/elements/text";
import { Coins } from "@dish/ui/src/icons/coins";
import { Crown } from "@dish/ui/src/icons/crown";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

interface FigureProps {
  icon: ReactNode;
  value: string;
  caption: string;
  href: Href;
}

function Figure({ icon, value, caption, href }: FigureProps) {
  return (
    <View className="min-w-[33.3%] grow p-1">
      <PressableCard
        className="grow items-center gap-0.5 px-1"
        onPress={() => router.navigate(href)}
      >
        {icon}
        <Text variant="strong" className="text-center">
          {value}
        </Text>
        <Text variant="caption" className="text-center">
          {caption}
        </Text>
      </PressableCard>
    </View>
  );
}

export function Figures(): ReactNode {
  const { t } = useLingui();
  const { participations, coins } = useAccount();
  const premiumEnd = usePremiumEnd();
  const lastDay = premiumEnd && formatDate(premiumEnd);
  return (
    <View className="-m-1 flex-row flex-wrap">
      <Figure
        icon={<Utensils className="text-teal" />}
        value={formatFigure(participations)}
        caption={plural(participations, { one: "participation", other: "participations" })}
        href="/meets"
      />
      <Figure
        icon={<Coins className="text-gold" />}
        value={formatFigure(coins)}
        caption={plural(coins, { one: "coin", other: "coins" })}
        href="/shop"
      />
      <Figure
        icon={
          <Crown
            filled={Boolean(lastDay)}
            className={lastDay ? "text-gold" : "text-muted-foreground"}
          />
        }
        value={t`Premium`}
        caption={lastDay ? t`until ${lastDay}` : t`not active`}
        href="/shop?for=premium"
      />
    </View>
  );
}
