import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { formatDistance } from "@dish/app/utils/format";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { correctPlace, type OfficePlace } from "@dish/domain/places/office-endpoints";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { z } from "zod";
import { MapLink } from "./map-link";

export type MendedPlace = Pick<OfficePlace, "id" | "name" | "address" | "lat" | "lng">;

/** As maps copy it: "48.8566, 2.3522". */
function positionIn(text: string): Position | undefined {
  const [, lat, lng] = /^\s*(-?\d+(?:\.\d+)?)\s*[,;/ ]\s*(-?\d+(?:\.\d+)?)\s*$/.exec(text) ?? [];
  const position = { lat: Number(lat), lng: Number(lng) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : undefined;
}

const schema = correctPlace.body
  .pick({ name: true, address: true })
  .extend({ position: z.string().refine(positionIn) });

export function CorrectDialog({
  place,
  onClose,
}: {
  place: MendedPlace;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { form, submit, isSending } = useApiForm({
    endpoint: correctPlace,
    schema,
    defaultValues: {
      name: place.name,
      address: place.address,
      position: `${place.lat}, ${place.lng}`,
    },
    toInput: ({ position, ...words }) => ({
      params: { id: place.id },
      body: { ...words, ...positionIn(position) },
    }),
    onSuccess: onClose,
  });
  const pin = positionIn(form.watch("position"));
  const metres = pin ? metresBetween(place, pin) : 0;
  const distance = formatDistance(metres);
  return (
    <ConfirmDialog
      open
      title={t`Rename or move`}
      description={t`Its dishes and meets follow, and later imports keep what you change.`}
      confirmLabel={t`Save`}
      loading={isSending}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label={t`Name`} />
      <FormTextField control={form.control} name="address" label={t`Address`} />
      <FormTextField
        control={form.control}
        name="position"
        label={t`Position`}
        hint={t`Latitude, then longitude, as a map copies them: 48.8566, 2.3522`}
        onSubmitEditing={submit}
      />
      {pin && (
        <Text variant="muted">
          {metres >= 1 && `${t`The pin moves by ${distance}.`} `}
          <MapLink at={pin} />
        </Text>
      )}
    </ConfirmDialog>
  );
}
