import { distanceWords } from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import { type ChosenPlace, listedIdOf, positionOf } from "@dish/app/components/places/chosen-place";
import { MissingPlaceDialog } from "@dish/app/components/places/missing-place-dialog";
import { PlaceDialog } from "@dish/app/components/places/place-dialog";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { useOnline } from "@dish/app/provider/network/use-online";
import { codeWords } from "@dish/app/utils/api/problem-words";
import type { Place } from "@dish/domain/places/place";
import { Badge } from "@dish/ui/src/elements/badge";
import { Button } from "@dish/ui/src/elements/button";
import { PickerField } from "@dish/ui/src/elements/picker-field";
import { Text } from "@dish/ui/src/elements/text";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

function PlaceNote({ place }: { place: ChosenPlace }) {
  const { t } = useLingui();
  const here = usePosition().position;
  const there = positionOf(place);
  if (!listedIdOf(place)) return <Badge tone="teal" label={t`New place`} className="self-center" />;
  return there && here && <Text variant="muted">{distanceWords(here, there)}</Text>;
}

interface PlaceFieldProps {
  form: ReviewFormHandle;
  details: Place | undefined;
}

export function PlaceField({ form, details }: PlaceFieldProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const { field, fieldState } = useController({ control: form.control, name: "place" });
  const [shown, setShown] = useState<"search" | "correction" | null>(null);
  const close = () => setShown(null);
  const proposed = field.value && !("id" in field.value) ? field.value : undefined;
  // The server would refuse the review, but only once all of it was written.
  const refusal = details?.ownedByViewer ? codeWords("own_place") : undefined;

  function choose(place: ChosenPlace | null) {
    // A listed dish belongs to its place. Elsewhere only its name is left.
    if (listedIdOf(place) !== listedIdOf(field.value)) {
      form.setValue("dishId", null);
      form.setValue("isNewDish", false);
    }
    field.onChange(place);
    close();
  }

  return (
    <>
      <PickerField
        label={t`Place`}
        icon={MapPin}
        value={field.value?.name}
        placeholder={online ? t`Where did you eat?` : t`Choose later`}
        hint={online || field.value ? undefined : t`You are offline, so the place can wait.`}
        error={refusal ?? (online ? fieldState.error?.message : undefined)}
        trailing={field.value && <PlaceNote place={field.value} />}
        onPress={() => setShown("search")}
      />
      {proposed && (
        <Button
          variant="link"
          size="sm"
          icon={Pencil}
          className="-my-3 -ml-3 self-start"
          onPress={() => setShown("correction")}
        >
          {t`Correct its name or pin`}
        </Button>
      )}
      {proposed && shown === "correction" && (
        <MissingPlaceDialog isCorrection start={proposed} onPick={choose} onClose={close} />
      )}
      {shown === "search" && (
        <PlaceDialog
          near={form.getValues("photo")?.taken?.position}
          proposed={proposed}
          onPick={choose}
          onClose={close}
          onLater={online ? undefined : () => choose(null)}
        />
      )}
    </>
  );
}
