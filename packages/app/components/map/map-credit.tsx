import { OPENSTREETMAP_COPYRIGHT_URL } from "@dish/domain/places/place";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { COVERED_EDGE } from "./contract";

const CREDITS = {
  streets: { href: OPENSTREETMAP_COPYRIGHT_URL, children: "© OpenStreetMap" },
  world: { href: "https://simplemaps.com/data/world-cities", children: "© SimpleMaps" },
};

export function MapCredit({ of }: { of: "schematic" | keyof typeof CREDITS }): ReactNode {
  const { t } = useLingui();
  return (
    <View
      className="absolute left-2 rounded-md bg-card/90 px-1.5 py-0.5"
      style={{ bottom: COVERED_EDGE + 8 }}
    >
      <Text variant="caption" className="text-[12px] leading-[16px]">
        {of === "schematic" ? (
          t`Schematic map`
        ) : (
          <ExternalLink
            inline
            className="text-[12px] text-muted-foreground leading-[16px] no-underline"
            {...CREDITS[of]}
          />
        )}
      </Text>
    </View>
  );
}
