import { cuisineName } from "@dish/app/components/cuisines/names";
import { DraftNote } from "@dish/app/components/forms/draft-note";
import { PositionPicker } from "@dish/app/components/location/position-picker";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { updateAccount } from "@dish/domain/account/endpoints";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { cuisineSchema, cuisines } from "@dish/domain/dishes/cuisines";
import { isOptedIn, meetTypeSchema, meetTypes, typesOpenByDefault } from "@dish/domain/meets/types";
import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Field } from "@dish/ui/src/elements/field";
import { toast } from "@dish/ui/src/elements/toast";
import { Switch } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useState } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { toggled } from "./toggled";
import { typeLooks } from "./type-looks";

const DISTRICT_ZOOM = 12;

const schema = z.object({
  cuisineLikes: z.array(cuisineSchema),
  meetTypes: z.array(meetTypeSchema).min(1),
  home: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

interface PreferencesDialogProps {
  /** Ticked for someone who has yet to choose any. */
  loved: Cuisine[];
  onClose: () => void;
  /** After saving with romantic meets newly ticked. */
  onOptIn: () => void;
}

export function PreferencesDialog({ loved, onClose, onOptIn }: PreferencesDialogProps): ReactNode {
  const { t } = useLingui();
  const { position } = useOrigin();
  const { homeLat: lat, homeLng: lng, cuisineLikes, meetTypes: ticked } = useAccount();
  const [wasOptedIn] = useState(isOptedIn(ticked));
  const firstHome = cuisineLikes.length === 0 ? position : null;
  const { form, submit, isSending, needsRetry, draft } = useApiForm({
    endpoint: updateAccount,
    schema,
    defaultValues: {
      cuisineLikes: cuisineLikes.length > 0 ? cuisineLikes : loved,
      meetTypes: ticked.length > 0 ? ticked : typesOpenByDefault,
      home: lat === null || lng === null ? firstHome : { lat, lng },
    },
    draftKey: "meet-preferences",
    toInput: ({ home, ...tastes }) => ({
      body: { ...tastes, homeLat: home?.lat ?? null, homeLng: home?.lng ?? null },
    }),
    onSuccess: (account) => {
      toast.success(t`Your preferences are saved`);
      onClose();
      if (!wasOptedIn && isOptedIn(account.meetTypes)) onOptIn();
    },
  });
  const { control } = form;
  const { field: likes } = useController({ control, name: "cuisineLikes" });
  const { field: types, fieldState } = useController({ control, name: "meetTypes" });
  const { field: home } = useController({ control, name: "home" });

  return (
    <Dialog
      open
      onClose={onClose}
      title={t`Invitation preferences`}
      footer={
        <Button loading={isSending} onPress={submit}>
          {needsRetry ? t`Retry` : t`Save preferences`}
        </Button>
      }
    >
      <DraftNote draft={draft} />
      <Field
        label={t`Cuisines you like`}
        hint={
          cuisineLikes.length === 0 && loved.length > 0 ? t`Ticked from your reviews.` : undefined
        }
      >
        <ChipGroup label={t`Cuisines you like`}>
          {cuisines.map((cuisine) => (
            <Chip
              key={cuisine}
              multiple
              label={cuisineName(cuisine)}
              selected={likes.value.includes(cuisine)}
              onPress={() => likes.onChange(toggled(likes.value, cuisine))}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field
        label={t`Meets you are open to`}
        hint={t`Romantic invitations come only if you tick them.`}
        error={fieldState.error && t`Choose at least one.`}
      >
        <ChipGroup label={t`Meets you are open to`}>
          {meetTypes.map((type) => (
            <Chip
              key={type}
              multiple
              icon={typeLooks[type].icon}
              tone={typeLooks[type].tone}
              label={t(typeLooks[type].name)}
              selected={types.value.includes(type)}
              onPress={() => types.onChange(toggled(types.value, type))}
            />
          ))}
        </ChipGroup>
      </Field>
      <Switch
        label={t`Invite me within 10 km of my area`}
        hint={t`It is rounded to about 1 km, and never shown to anyone.`}
        checked={home.value !== null}
        onCheckedChange={(checked) => home.onChange(checked ? position : null)}
      />
      {home.value && (
        <PositionPicker value={home.value} onChange={home.onChange} initialZoom={DISTRICT_ZOOM} />
      )}
    </Dialog>
  );
}
