import { CuisineStamp } from "@dish/app/components/achievements/cuisine-stamp";
import { usePassport } from "@dish/app/components/achievements/queries";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const SHOWN = 3;

export function LatestStamps(): ReactNode {
  const { t } = useLingui();
  const stamps = usePassport().data?.items;
  if (!stamps) return null;
  const [stamped, total] = [stamps.filter(({ earnedOn }) => earnedOn).length, stamps.length];
  const latest = [...stamps]
    .sort((one, other) => (other.earnedOn ?? "").localeCompare(one.earnedOn ?? ""))
    .slice(0, SHOWN);
  const seeAll = (
    <Pressable
      role="link"
      aria-label={t`${stamped} of ${total} cuisines stamped`}
      className="min-h-11 flex-row items-center gap-1 pl-3 active:opacity-70"
      onPress={() => router.push("/passport")}
    >
      <Text variant="muted">{t`${stamped} of ${total}`}</Text>
      <ChevronRight size={18} />
    </Pressable>
  );
  return (
    <Section title={t`Passport`} aside={seeAll} className="gap-1">
      <View className="flex-row flex-wrap justify-around gap-y-3">
        {latest.map((stamp) => (
          <CuisineStamp key={stamp.cuisine} stamp={stamp} />
        ))}
      </View>
    </Section>
  );
}
