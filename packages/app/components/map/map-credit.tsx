import { OPENSTREETMAP_COPYRIGHT_URL } from "@dish/domain/places/place";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { COVERED_EDGE } from "./contract";

export function MapCredit({ of }: { of: "schematic" | "streets" }): ReactNode {
  const { t } = useLingui();
  return (
    <View
      className="absolute left-2 rounded-md bg-card/90 px-1.5 py-0.5"
      pointerEvents="box-none"
      style={{ bottom: COVERED_EDGE + 8 }}
    >
      <Text variant="caption" className="text-[12px] leading-[16px]">
        {of === "schematic" ? (
          t`Schematic map`
        ) : (
          <ExternalLink
            inline
            href={OPENSTREETMAP_COPYRIGHT_URL}
            className="font-normal text-[12px] text-muted-foreground leading-[16px]"
          >
            © OpenStreetMap
          </ExternalLink>
        )}
      </Text>
    </View>
  );
}
