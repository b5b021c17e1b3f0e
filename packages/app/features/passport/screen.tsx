import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getPassport, type Stamp } from "@dish/domain/achievements/endpoints";
import { ProgressBar } from "@dish/ui/src/elements/progress-bar";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StampTile } from "./stamp-tile";

function StampGrid({ title, stamps }: { title: string; stamps: Stamp[] }) {
  if (stamps.length === 0) return null;
  return (
    <Section title={title}>
      <View className="-m-1 flex-row flex-wrap">
        {stamps.map((stamp) => (
          <StampTile key={stamp.cuisine} stamp={stamp} />
        ))}
        {/* Tiles widen for large text. This keeps an odd last one from filling its row. */}
        <View className="w-1/2" />
      </View>
    </Section>
  );
}

function Pages({ stamps }: { stamps: Stamp[] }) {
  const { t } = useLingui();
  const tried = stamps
    .filter(({ dishCount }) => dishCount > 0)
    .sort((one, other) => other.dishCount - one.dishCount);
  const untried = stamps.filter(({ dishCount }) => dishCount === 0);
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
        <Text variant="muted">{t`An approved review earns its cuisine’s stamp. Choose any to see it on the map.`}</Text>
      </View>
      <StampGrid title={t`Tried`} stamps={tried} />
      <StampGrid title={t`Not yet tried`} stamps={untried} />
    </>
  );
}

export function PassportScreen(): ReactNode {
  const { t } = useLingui();
  const passport = useApiQuery(getPassport);
  return (
    <Page title={t`Cuisine passport`} backTo="/achievements">
      <QueryView query={passport}>{({ items }) => <Pages stamps={items} />}</QueryView>
    </Page>
  );
}
