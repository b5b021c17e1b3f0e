import { usePremiumEnd } from "@dish/app/components/coins/use-premium-end";
import { coinsInWords, premiumInWords } from "@dish/app/components/coins/words";
import { formatDate } from "@dish/app/utils/format";
import { extendedPremium } from "@dish/domain/coins/premium";
import { type PremiumPeriod, premiumOffers, premiumPeriods } from "@dish/domain/coins/prices";
import { Badge } from "@dish/ui/src/elements/badge";
import { ListCard } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { Check } from "@dish/ui/src/icons/check";
import { Crown } from "@dish/ui/src/icons/crown";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { SpendDialog } from "./spend-dialog";

function Perks() {
  const { t } = useLingui();
  const perks = [
    t`See every profile photo clearly`,
    t`See who is interested in you`,
    t`Join as many meets as you like`,
    t`Host tables of up to 8`,
  ];
  return (
    <View className="gap-1.5">
      {perks.map((perk) => (
        <View key={perk} className="flex-row items-center gap-2">
          <Check size={16} className="text-teal" />
          <Text className="flex-1 text-sm">{perk}</Text>
        </View>
      ))}
    </View>
  );
}

function PremiumDialog({ period, onClose }: { period: PremiumPeriod; onClose: () => void }) {
  const { t } = useLingui();
  const { coins, days } = premiumOffers[period];
  const lastDay = formatDate(extendedPremium(usePremiumEnd(), days, new Date()));
  return (
    <SpendDialog
      order={{ kind: "premium", period }}
      coins={coins}
      title={premiumInWords(period)}
      description={t`Premium will run until ${lastDay}. It does not renew by itself.`}
      done={t`Premium is active`}
      onClose={onClose}
    />
  );
}

export function PremiumSection(): ReactNode {
  const { t } = useLingui();
  const premiumEnd = usePremiumEnd();
  const [chosen, setChosen] = useState<PremiumPeriod>();
  const lastDay = premiumEnd && formatDate(premiumEnd);

  return (
    <Section
      title={t`Premium`}
      aside={lastDay ? <Badge tone="gold" icon={Crown} label={t`Active until ${lastDay}`} /> : null}
    >
      <Perks />
      <ListCard>
        {premiumPeriods.map((period) => (
          <ListItem
            key={period}
            title={premiumInWords(period)}
            trailing={
              <Badge
                tone="gold"
                label={coinsInWords(premiumOffers[period].coins)}
                className="self-center"
              />
            }
            onPress={() => setChosen(period)}
          />
        ))}
      </ListCard>
      {chosen && <PremiumDialog period={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}
