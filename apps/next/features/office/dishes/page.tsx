"use client";

import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { searchCatalogue } from "@dish/domain/dishes/endpoints";
import { PagedRows } from "@dish/next/features/office/paged-rows";
import { Chip } from "@dish/ui/src/elements/chip";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Heading } from "@dish/ui/src/elements/text";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { X } from "@dish/ui/src/icons/x";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { DishRow } from "./dish-row";

export function DishesPage(): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState("");
  const [place, setPlace] = useState<{ placeId: string; placeName: string }>();
  const q = useDebounced(typed.trim()) || undefined;
  const query = usePagedQuery(searchCatalogue, {
    query: place ? { placeId: place.placeId } : { q },
  });
  return (
    <>
      <Heading level={1}>{t`Dishes`}</Heading>
      {place ? (
        <div className="flex">
          <Chip icon={X} label={place.placeName} onPress={() => setPlace(undefined)} />
        </div>
      ) : (
        <SearchField
          label={t`Search by dish or place`}
          maxLength={60}
          value={typed}
          onChangeText={setTyped}
          className="max-w-lg"
        />
      )}
      <PagedRows query={query} empty={<EmptyState icon={Utensils} title={t`No dish found`} />}>
        <ul>
          {query.items.map((dish) => (
            <DishRow
              key={dish.id}
              dish={dish}
              onShowPlace={place ? undefined : () => setPlace(dish)}
            />
          ))}
        </ul>
      </PagedRows>
    </>
  );
}
