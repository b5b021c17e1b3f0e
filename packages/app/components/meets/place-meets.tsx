import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listPlaceMeets } from "@dish/domain/meets/endpoints";
import { Section } from "@dish/ui/src/elements/section";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { CardList } from "./card-list";
import { MeetCard } from "./meet-card";

/** Draws nothing unless a meet is coming there. */
export function PlaceMeets({ placeId }: { placeId: string }): ReactNode {
  const { t } = useLingui();
  const meets = usePagedQuery(listPlaceMeets, { params: { id: placeId } });
  if (meets.items.length === 0) return null;
  return (
    <Section title={t`Meets coming here`}>
      <CardList query={meets} items={meets.items} empty={null}>
        {(meet) => <MeetCard meet={meet} />}
      </CardList>
    </Section>
  );
}
