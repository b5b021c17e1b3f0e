import { DishRow } from "@dish/app/components/dishes/dish-row";
import { ChangeCityButton } from "@dish/app/components/location/change-city-button";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { PagedList } from "@dish/app/components/page/paged-list";
import { QueryView } from "@dish/app/components/page/query-view";
import { ShowMore } from "@dish/app/components/page/show-more";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { Search } from "@dish/ui/src/icons/search";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type FilterControls, isFiltered } from "./filters";
import { ListHeading } from "./list-heading";
import { useDishList } from "./queries";
import type { MapView } from "./use-view";

interface ResultsProps {
  view: MapView;
  controls: FilterControls;
}

export function ResultsHeading({
  view,
  controls: { filters },
  action,
}: ResultsProps & { action?: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { isOutsideView, items } = useDishList(view.box, filters);
  const isFromMap = useOrigin().source === "map";
  const nearest = isFiltered(filters) ? t`Nearest matches` : t`Nearest dishes`;
  const inView = isFiltered(filters) ? t`Matches in this area` : t`Best in this area`;
  return (
    <ListHeading
      title={isOutsideView && items.length > 0 ? nearest : inView}
      note={isFromMap ? t`Distances from the centre of the map` : undefined}
      actions={
        <>
          {filters.saved ? (
            <Button variant="link" size="sm" onPress={() => router.push("/saved")}>
              {t`All saved`}
            </Button>
          ) : (
            <ChangeCityButton />
          )}
          {action}
        </>
      }
    />
  );
}

/** One line high, to fit the resting sheet. */
function NoResults({ controls: { filters, clear } }: Pick<ResultsProps, "controls">) {
  const { t } = useLingui();
  if (!isFiltered(filters)) {
    return (
      <Banner icon={Utensils} title={t`No dishes yet`} message={t`Be the first to rate one.`} />
    );
  }
  const words =
    filters.saved && !filters.q && !filters.cuisine
      ? { icon: Bookmark, title: t`Nothing saved yet`, message: t`Tap the bookmark on a dish.` }
      : { icon: Search, title: t`No dish matches`, message: t`Try another word or cuisine.` };
  return (
    <Banner
      {...words}
      action={<Button variant="link" size="sm" onPress={clear}>{t`Show all`}</Button>}
    />
  );
}

/** For the sheet, which does the scrolling. */
export function ResultRows({ view, controls }: ResultsProps): ReactNode {
  const list = useDishList(view.box, controls.filters);
  const { position } = useOrigin();
  return (
    <QueryView query={list} empty={<NoResults controls={controls} />}>
      {() => (
        <View className="gap-2.5">
          {list.items.map((dish) => (
            <DishRow key={dish.id} dish={dish} from={position} />
          ))}
          <ShowMore query={list} />
        </View>
      )}
    </QueryView>
  );
}

const CLEAR_OF_RATE_BUTTON = { paddingBottom: 88 };

export function ResultList({ view, controls }: ResultsProps): ReactNode {
  const list = useDishList(view.box, controls.filters);
  const { position } = useOrigin();
  return (
    <>
      <ResultsHeading view={view} controls={controls} />
      <PagedList
        // A new search starts at the top.
        key={JSON.stringify(controls.filters)}
        query={list}
        extraData={position}
        renderItem={(dish) => <DishRow dish={dish} from={position} />}
        empty={<NoResults controls={controls} />}
        contentContainerStyle={CLEAR_OF_RATE_BUTTON}
      />
    </>
  );
}
