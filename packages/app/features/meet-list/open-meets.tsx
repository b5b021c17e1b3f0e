import { CityPicker } from "@dish/app/components/location/city-picker";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { CardList } from "@dish/app/components/meets/card-list";
import { MeetCard } from "@dish/app/components/meets/meet-card";
import { useInvitations } from "@dish/app/components/meets/queries";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listOpenMeets } from "@dish/domain/meets/endpoints";
import type { Meet } from "@dish/domain/meets/meet";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { WhenFilter } from "./day-filter";
import { DayFilter } from "./day-filter";
import { type MeetFilter, MeetFilters } from "./meet-filters";

function MapCentreNote() {
  const { t } = useLingui();
  const [isPicking, setPicking] = useState(false);
  return (
    <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="muted" className="shrink">{t`Around the centre of the map`}</Text>
      <Button variant="link" size="sm" className="-mx-3" onPress={() => setPicking(true)}>
        {t`Pick a city`}
      </Button>
      <CityPicker open={isPicking} onClose={() => setPicking(false)} />
    </View>
  );
}

export function OpenMeets(): ReactNode {
  const { t } = useLingui();
  const [filter, setFilter] = useState<MeetFilter>({});
  const [when, setWhen] = useState<WhenFilter>({});
  const { position, source, isSettled } = useOrigin();
  const meets = usePagedQuery(
    listOpenMeets,
    { query: { ...position, ...filter, ...when } },
    { enabled: isSettled },
  );
  const invitedTo = useInvitations().items.map(({ meetId }) => meetId);
  const isFiltered = Boolean(filter.type || when.from);
  // Unfiltered, the list leaves out what the other two sections already show.
  const isOthers = ({ id, myRole, myWish }: Meet) => !(myRole || myWish || invitedTo.includes(id));
  const items = isFiltered ? meets.items : meets.items.filter(isOthers);
  const isBare = !isFiltered && !when.seats && items.length === 0 && !meets.hasNextPage;
  // Only a filter leads to full tables.
  const fullToo = usePagedQuery(
    listOpenMeets,
    { query: { ...position, seats: "any" } },
    { enabled: isBare && meets.isSuccess },
  );
  const noneFree =
    meets.items.length > 0
      ? t`No other table has a free seat nearby.`
      : t`No table has a free seat nearby.`;
  return (
    <Section title={t`Open meets nearby`}>
      {isSettled && source === "map" && <MapCentreNote />}
      {(!isBare || fullToo.items.some(isOthers)) && (
        <>
          <MeetFilters filter={filter} onChange={setFilter} />
          <DayFilter filter={when} onChange={setWhen} />
        </>
      )}
      <CardList
        key={JSON.stringify([filter, when])}
        query={meets}
        items={items}
        empty={
          <Text variant="muted">
            {isFiltered
              ? t`No such meet nearby. Try another day or type, or host the first.`
              : noneFree}
          </Text>
        }
      >
        {(meet) => <MeetCard meet={meet} />}
      </CardList>
    </Section>
  );
}
