"use client";

import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { browsePlaces } from "@dish/domain/places/office-endpoints";
import { PagedRows } from "@dish/next/features/office/paged-rows";
import { Chip } from "@dish/ui/src/elements/chip";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { Store } from "@dish/ui/src/icons/store";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { PlaceRow } from "./place-row";

export function PlacesPage(): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState("");
  const [closed, setClosed] = useState(false);
  const q = useDebounced(typed.trim()) || undefined;
  const query = usePagedQuery(browsePlaces, { query: { q, state: closed ? "closed" : "open" } });
  const showsTwins = !q && !closed;
  const empty = (
    <EmptyState
      icon={Store}
      title={showsTwins ? t`No place seems to be listed twice` : t`No place found`}
    />
  );
  return (
    <>
      <Heading level={1}>{t`Places`}</Heading>
      <div className="flex flex-wrap items-center gap-3">
        <SearchField
          label={t`Search for a place`}
          maxLength={100}
          value={typed}
          onChangeText={setTyped}
          className="max-w-lg grow"
        />
        <Chip
          multiple
          label={t`Closed places`}
          selected={closed}
          onPress={() => setClosed(!closed)}
        />
      </div>
      {showsTwins && query.items.length > 0 && (
        <Text variant="muted">{t`These have a namesake within 50 m, and may be listed twice.`}</Text>
      )}
      <PagedRows query={query} empty={empty}>
        <ul>
          {query.items.map((place) => (
            <PlaceRow key={place.id} place={place} />
          ))}
        </ul>
      </PagedRows>
    </>
  );
}
