import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { PositionPicker } from "@dish/app/components/location/position-picker";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useSchemaForm } from "@dish/app/utils/forms/use-schema-form";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { searchPlaces } from "@dish/domain/places/endpoints";
import { type NewPlace, newPlaceSchema } from "@dish/domain/reviews/submission";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Field } from "@dish/ui/src/elements/field";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { type ChosenPlace, chooseListed } from "./chosen-place";
import { PlaceRows } from "./place-rows";

const SAME_DOOR_METRES = 40;
const MOST_NEIGHBOURS = 3;

interface MissingPlaceDialogProps {
  start: NewPlace;
  isCorrection?: boolean;
  onPick: (place: ChosenPlace) => void;
  onClose: () => void;
}

/** Catches a place that is listed under another name, which a search by name cannot. */
function Neighbours({ pin, onPick }: { pin: Position } & Pick<MissingPlaceDialogProps, "onPick">) {
  const { t } = useLingui();
  const { data } = useApiQuery(searchPlaces, { query: pin }, { keepPrevious: true });
  const near = data?.items.filter((place) => metresBetween(pin, place) < SAME_DOOR_METRES) ?? [];
  if (near.length === 0) return null;
  return (
    <Card className="gap-0 pb-0">
      <Text variant="muted">{t`Is it one of these?`}</Text>
      <PlaceRows
        places={near.slice(0, MOST_NEIGHBOURS)}
        from={pin}
        onPick={(place) => onPick(chooseListed(place))}
      />
    </Card>
  );
}

export function MissingPlaceDialog({
  start,
  isCorrection,
  onPick,
  onClose,
}: MissingPlaceDialogProps): ReactNode {
  const { t } = useLingui();
  const form = useSchemaForm(newPlaceSchema, { defaultValues: start });
  const [lat, lng] = form.watch(["lat", "lng"]);
  const submit = form.handleSubmit((place) => onPick(place));

  return (
    <Dialog
      open
      title={isCorrection ? t`Correct this place` : t`Add a missing place`}
      onClose={onClose}
      footer={
        <Button onPress={() => submit()}>{isCorrection ? t`Done` : t`Add this place`}</Button>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t`Name of the place`}
        autoCapitalize="words"
      />
      <Field label={t`Put the pin on its door`}>
        <PositionPicker
          value={{ lat, lng }}
          onChange={(pin) => {
            form.setValue("lat", pin.lat);
            form.setValue("lng", pin.lng);
          }}
        />
      </Field>
      <Neighbours pin={{ lat, lng }} onPick={onPick} />
      <FormTextField
        control={form.control}
        name="address"
        label={t`Address (optional)`}
        hint={t`The place is checked along with your review.`}
      />
    </Dialog>
  );
}
