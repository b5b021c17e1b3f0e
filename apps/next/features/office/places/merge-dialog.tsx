import { joinFacts } from "@dish/app/components/dishes/words";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { formatDistance } from "@dish/app/utils/format";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { metresBetween } from "@dish/domain/geo/position";
import { searchPlaces } from "@dish/domain/places/endpoints";
import { mergePlace } from "@dish/domain/places/office-endpoints";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Text } from "@dish/ui/src/elements/text";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import type { MendedPlace } from "./correct-dialog";

const MOST_OFFERED = 6;

export function MergeDialog({
  place,
  onClose,
}: {
  place: MendedPlace;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { id, name, lat, lng } = place;
  const [typed, setTyped] = useState(name);
  const [chosenId, setChosenId] = useState<string>();
  const q = useDebounced(typed.trim()) || undefined;
  const found = useApiQuery(searchPlaces, { query: { q, lat, lng } }, { keepPrevious: true });
  const others = found.data?.items.filter((other) => other.id !== id).slice(0, MOST_OFFERED) ?? [];
  const intoId = others.find((other) => other.id === chosenId)?.id;
  const merge = useApiMutation(mergePlace, { onSuccess: onClose });
  const none = (
    <Text>{t`No other place has that name. Clear the search to see its neighbours.`}</Text>
  );

  return (
    <ConfirmDialog
      open
      destructive
      title={t`Merge “${name}” into…`}
      description={t`Its dishes, reviews, claims and meets move to the place that you choose. This cannot be undone.`}
      confirmLabel={t`Merge`}
      disabled={!intoId}
      loading={merge.isPending}
      onConfirm={() => intoId && merge.mutate({ params: { id }, body: { intoId } })}
      onClose={onClose}
    >
      <SearchField
        label={t`Search for a place`}
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryView query={found} empty={none} isEmpty={() => others.length === 0}>
        {() => (
          <ChipGroup label={t`Place to keep`}>
            {others.map((other) => (
              <Chip
                key={other.id}
                label={joinFacts(
                  other.name,
                  other.address,
                  formatDistance(metresBetween(place, other)),
                )}
                selected={other.id === intoId}
                onPress={() => setChosenId(other.id)}
              />
            ))}
          </ChipGroup>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
