import { usePremiumEnd } from "@dish/app/components/coins/use-premium-end";
import { ChipField } from "@dish/app/components/meets/chip-field";
import { MAX_FREE_SEATS, MAX_SEATS, MIN_SEATS, seatsFixedBy } from "@dish/domain/meets/hosting";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Chip } from "@dish/ui/src/elements/chip";
import { Lock } from "@dish/ui/src/icons/lock";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import type { MeetForm } from "./form";

export function SeatsField({ form, meet }: { form: MeetForm; meet?: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "seats" });
  const [type, choices] = useWatch({ control, name: ["type", "choices"] });
  const hasPremium = usePremiumEnd() !== null;
  const fixed = seatsFixedBy(type, choices ?? {});
  const fewest = Math.max(MIN_SEATS, meet ? meet.seats - meet.seatsLeft : 0);
  const most = hasPremium ? MAX_SEATS : Math.max(MAX_FREE_SEATS, meet?.seats ?? 0);
  const firstLocked = most + 1;
  return (
    <ChipField
      label={t`Seats, yours included`}
      error={fieldState.error?.message}
      options={fixed ? [fixed] : Array.from({ length: firstLocked - fewest }, (_, n) => fewest + n)}
      nameOf={String}
      value={field.value}
      onChange={field.onChange}
    >
      {!fixed && most < MAX_SEATS && (
        <Chip
          icon={Lock}
          label={t`${firstLocked}–${MAX_SEATS} with Premium`}
          onPress={() => router.push("/shop?for=premium")}
        />
      )}
    </ChipField>
  );
}
