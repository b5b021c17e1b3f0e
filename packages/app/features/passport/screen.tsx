import { CuisineStamp } from "@dish/app/components/achievements/cuisine-stamp";
import { usePassport } from "@dish/app/components/achievements/queries";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import type { Stamp } from "@dish/domain/achievements/endpoints";
import { ProgressBar } from "@dish/ui/src/elements/progress-bar";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

function StampGrid({ title, stamps }: { title: string; stamps: Stamp[] }) {
  if (stamps.length === 0) return null;
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-y-4">
        {stamps.map((stamp) => (
          <View key={stamp.cuisine} className="min-w-[33.3%]">
            <CuisineStamp stamp={stamp} />
          </View>
        ))}
      </View>
    </Section>
  );
}

function Pages({ stamps }: { stamps: Stamp[] }) {
  const { t } = useLingui();
  const tried = stamps
    .filter(({ earnedOn }) => earnedOn)
    .sort((one, other) => (one.earnedOn ?? "").localeCompare(other.earnedOn ?? ""));
  const untried = stamps.filter(({ earnedOn }) => !earnedOn);
  const [stamped, total] = [tried.length, stamps.length];
  const tally = t`${stamped} of ${total} cuisines stamped`;
  return (
    <>
      <View className="gap-2">
        <Text variant="strong">{tally}</Text>
        <ProgressBar
          label={tally}
          value={stamped}
          pending={untried.filter(({ pending }) => pending > 0).length}
          max={total}
        />
        <Text variant="muted">{t`An approved review earns its cuisine’s stamp. A stamp opens your dishes, and an empty one the map.`}</Text>
      </View>
      <StampGrid title={t`Tried`} stamps={tried} />
      <StampGrid title={t`Not yet tried`} stamps={untried} />
    </>
  );
}

export function PassportScreen(): ReactNode {
  const { t } = useLingui();
  const passport = usePassport();
  return (
    <Page title={t`Cuisine passport`} backTo="/achievements">
      <QueryView query={passport}>{({ items }) => <Pages stamps={items} />}</QueryView>
    </Page>
  );
}
