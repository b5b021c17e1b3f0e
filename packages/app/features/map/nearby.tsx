import { DishRow } from "@dish/app/components/dishes/dish-row";
import { bestFirstWords } from "@dish/app/components/dishes/facts";
import { ChangeCityButton } from "@dish/app/components/location/change-city-button";
import { useMapOrigin } from "@dish/app/components/location/use-origin";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { listTrending } from "@dish/domain/dishes/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { Heading } from "@dish/ui/src/elements/text";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { plural, t } from "@lingui/core/macro";
import { useLingui } from "@lingui/react";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { ListHeading } from "./list-heading";
import { RateButton } from "./map-buttons";
import { PlaceList } from "./place-list";
import { usePlaceHere, useSurroundings, useWaitingPins } from "./place-queries";
import { KEPT_CURRENT } from "./queries";
import { SheetQuery } from "./sheet-query";

/** A Trending list this long needs nothing after it. */
const ENOUGH_DISHES = 8;

interface Part {
  title: string;
  note?: string;
  rows: ReactNode;
  /** Each row has a button to rate with, so the heading's can be small. */
  hasButtons?: boolean;
}

/** Trending, then the best dishes, then places to be first at: each while those before are few. */
function useNearby() {
  useLingui();
  const { position, isSettled } = useMapOrigin();
  const options = { ...KEPT_CURRENT, enabled: isSettled };
  const trending = useApiQuery(listTrending, { query: position }, options);
  const around = useSurroundings();
  const spokenFor = [usePlaceHere()?.id, ...useWaitingPins().map(({ placeId }) => placeId)];

  const hot = trending.data?.items ?? [];
  const others = hot.length < ENOUGH_DISHES && trending.data ? around.data : undefined;
  const best = others?.best.filter(({ id }) => !hot.some((dish) => dish.id === id)) ?? [];
  const unrated = others?.unrated.filter(({ id }) => !spokenFor.includes(id)) ?? [];
  const parts: (Part | false)[] = [
    hot.length > 0 && {
      title: t`Trending nearby`,
      rows: hot.map((dish) => (
        <DishRow
          key={dish.id}
          dish={dish}
          from={position}
          reason={plural(dish.recentReviewCount, {
            one: "# review this week",
            other: "# reviews this week",
          })}
        />
      )),
    },
    best.length > 0 && {
      title: t`Best nearby`,
      note: bestFirstWords(),
      rows: best.map((dish) => <DishRow key={dish.id} dish={dish} from={position} />),
    },
    unrated.length > 0 && {
      title: t`Not rated yet, nearby`,
      rows: <PlaceList places={unrated} isUnrated />,
      hasButtons: true,
    },
  ];
  return {
    parts: parts.filter((part) => part !== false),
    query: trending.data && hot.length === 0 ? around : trending,
  };
}

export function NearbyHeading({ action }: { action?: ReactNode }): ReactNode {
  const [first] = useNearby().parts;
  const isFromMap = useMapOrigin().source === "map";
  return (
    <ListHeading
      title={first?.title ?? t`Nearby`}
      note={isFromMap ? t`Around the centre of the map` : first?.note}
      actions={
        <>
          {isFromMap && <ChangeCityButton />}
          <RateButton isCompact={isFromMap || first?.hasButtons} />
          {action ?? <View className="w-2" />}
        </>
      }
    />
  );
}

export function NearbyList(): ReactNode {
  const { parts, query } = useNearby();
  return (
    <SheetQuery query={query}>
      <View className="gap-2.5">
        {parts.map(({ title, rows }, index) => (
          <Fragment key={title}>
            {index > 0 && <Heading className="mt-2">{title}</Heading>}
            {rows}
          </Fragment>
        ))}
        {parts.length === 0 && (
          <Banner
            icon={Utensils}
            title={t`Nothing within 5 km yet`}
            message={t`Rate a dish to add its restaurant, or look at another city.`}
            action={<ChangeCityButton />}
          />
        )}
      </View>
    </SheetQuery>
  );
}
