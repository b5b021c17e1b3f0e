import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { COVERED_EDGE } from "./contract";

export function MapCredit(): ReactNode {
  const { t } = useLingui();
  return (
    <View
      className="pointer-events-none absolute left-2 rounded-md bg-card/90 px-1.5 py-0.5"
      style={{ bottom: COVERED_EDGE + 8 }}
    >
      <Text variant="caption" className="text-[12px] leading-[16px]">{t`Schematic map`}</Text>
    </View>
  );
}
