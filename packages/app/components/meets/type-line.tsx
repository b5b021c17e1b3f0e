import type { Meet } from "@dish/domain/meets/meet";
import { Badge } from "@dish/ui/src/elements/badge";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { headlineOf } from "./choice-words";
import { typeLooks } from "./type-looks";

export function TypeLine({ meet }: { meet: Meet }): ReactNode {
  const { t } = useLingui();
  const { icon, tone, name } = typeLooks[meet.type];
  const headline = headlineOf(meet);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Badge icon={icon} tone={tone} label={t(name)} />
      {headline && <Text variant="muted">{t(headline)}</Text>}
    </View>
  );
}
