import { PlaceSearch } from "@dish/app/components/places/place-search";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import type { ClaimSubmission } from "@dish/domain/business/claims";
import type { Position } from "@dish/domain/geo/position";
import { getPlace } from "@dish/domain/places/endpoints";
import type { Place } from "@dish/domain/places/place";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { PickerField } from "@dish/ui/src/elements/picker-field";
import { Text } from "@dish/ui/src/elements/text";
import { Store } from "@dish/ui/src/icons/store";
import { t as translate } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";

interface PlaceFieldProps {
  control: Control<ClaimSubmission, unknown, ClaimSubmission>;
  near?: Position;
}

function obstacleTo(place: Place | undefined): string | undefined {
  if (!place || place.claimable) return undefined;
  return place.ownedByViewer
    ? translate`You already own this place.`
    : translate`This place cannot be claimed. If it is yours, write to the contact on the website.`;
}

export function PlaceField({ control, near }: PlaceFieldProps): ReactNode {
  const { t } = useLingui();
  const [isSearching, setSearching] = useState(false);
  const [picked, setPicked] = useState<Place>();
  const { field, fieldState } = useController({ control, name: "placeId" });
  const id = field.value;
  const loaded = useApiQuery(getPlace, { params: { id } }, { enabled: Boolean(id) });
  const place = loaded.data ?? (picked?.id === id ? picked : undefined);
  const isWaiting = place?.claimStatus === "pending";

  function pick(choice: Place) {
    setPicked(choice);
    field.onChange(choice.id);
    setSearching(false);
  }

  return (
    <>
      <PickerField
        label={t`Your place`}
        icon={Store}
        value={place?.name}
        placeholder={t`Search for a place`}
        hint={
          isWaiting ? t`Your claim is being checked. A new one would replace it.` : place?.address
        }
        error={obstacleTo(place) ?? fieldState.error?.message}
        onPress={() => setSearching(true)}
      />
      <Dialog open={isSearching} onClose={() => setSearching(false)} title={t`Your place`}>
        <PlaceSearch
          position={near}
          onPick={pick}
          after={() => (
            <Text variant="muted">{t`Not listed? A place appears with the first review of one of its dishes.`}</Text>
          )}
        />
      </Dialog>
    </>
  );
}
