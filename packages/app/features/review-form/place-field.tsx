import { distanceWords } from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import { type ChosenPlace, listedIdOf, positionOf } from "@dish/app/components/places/chosen-place";
import { PlaceDialog } from "@dish/app/components/places/place-dialog";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { useOnline } from "@dish/app/provider/network/use-online";
import { useAccount } from "@dish/app/provider/session/hooks";
import { codeWords } from "@dish/app/utils/api/problem-words";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getPlace } from "@dish/domain/places/endpoints";
import { Badge } from "@dish/ui/src/elements/badge";
import { PickerField } from "@dish/ui/src/elements/picker-field";
import { Text } from "@dish/ui/src/elements/text";
import { MapPin } from "@dish/ui/src/icons/map-pin";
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

/** The server would refuse the review, but only once all of it was written. */
function useIsOwnPlace(place: ChosenPlace | null): boolean {
  const id = listedIdOf(place) ?? "";
  const enabled = useAccount().ownsPlace && id !== "";
  return (
    useApiQuery(getPlace, { params: { id } }, { enabled, keepOffline: true }).data
      ?.ownedByViewer === true
  );
}

export function PlaceField({ form }: { form: ReviewFormHandle }): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const { field, fieldState } = useController({ control: form.control, name: "place" });
  const [isOpen, setOpen] = useState(false);
  const refusal = useIsOwnPlace(field.value) ? codeWords("own_place") : undefined;

  function choose(place: ChosenPlace | null) {
    // A listed dish belongs to its place. Elsewhere only its name is left.
    if (listedIdOf(place) !== listedIdOf(field.value)) {
      form.setValue("dishId", null);
      form.setValue("isNewDish", false);
    }
    field.onChange(place);
    setOpen(false);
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
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PlaceDialog
          onPick={choose}
          onClose={() => setOpen(false)}
          onLater={online ? undefined : () => choose(null)}
        />
      )}
    </>
  );
}
