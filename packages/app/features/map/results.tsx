import { DishRow } from "@dish/app/components/dishes/dish-row";
import { bestFirstWords } from "@dish/app/components/dishes/facts";
import { ChangeCityButton } from "@dish/app/components/location/change-city-button";
import { useMapOrigin } from "@dish/app/components/location/use-origin";
import { PagedList } from "@dish/app/components/page/paged-list";
import { ShowMore } from "@dish/app/components/page/show-more";
import { nameKey } from "@dish/domain/text/name-key";
import { Button } from "@dish/ui/src/elements/button";
import { Heading } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { type FilterControls, isFiltered } from "./filters";
import { useFrameMatches } from "./framing";
import { ListHeading } from "./list-heading";
import { RateButton } from "./map-buttons";
import { NoResults } from "./no-results";
import { PlaceList } from "./place-list";
import { useMatchingPlaces, useUnratedMatches } from "./place-queries";
import { useDishList } from "./queries";
import { SheetQuery } from "./sheet-query";
import type { MapView } from "./use-view";

const PLACES_BEFORE_DISHES = 5;

interface ResultsProps {
  view: MapView;
  controls: FilterControls;
}

/** Places come first where no dish in view matches, or where the search names a place and no dish. */
function useResults({ view, controls: { filters, sort } }: ResultsProps) {
  const list = useDishList(view.box, filters, sort);
  const named = useMatchingPlaces(filters);
  const unrated = useUnratedMatches(filters);
  const hasNoDishInView = list.data && (list.items.length === 0 || list.isOutsideView);
  const places = filters.q || !hasNoDishInView ? named : unrated;
  const isNamed = ({ name }: { name: string }) => nameKey(name).includes(nameKey(filters.q ?? ""));
  const placesLead =
    places.length > 0 &&
    Boolean(hasNoDishInView || (places.some(isNamed) && !list.items.some(isNamed)));
  return { list, places, placesLead };
}

function useDishesTitle({ filters, sort }: FilterControls, isOutsideView: boolean): string {
  const { t } = useLingui();
  if (isOutsideView || sort === "nearest") {
    return isFiltered(filters) ? t`Nearest matches` : t`Nearest dishes`;
  }
  return isFiltered(filters) ? t`Matches in this area` : t`Best in this area`;
}

export function ResultsHeading(props: ResultsProps & { action?: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { view, controls, action = <ChangeCityButton /> } = props;
  const { filters, sort } = controls;
  const { list, places, placesLead } = useResults(props);
  const dishesTitle = useDishesTitle(controls, list.isOutsideView);
  const frameMatches = useFrameMatches(view, filters);
  const isRanked = !placesLead && !list.isOutsideView && sort !== "nearest";
  const isFromMap = useMapOrigin().source === "map";
  const origin = isFromMap ? t`Distances from the centre of the map` : undefined;
  const link = filters.saved
    ? { onPress: () => router.push("/saved"), children: t`All saved` }
    : { onPress: () => frameMatches(places), children: t`Whole city` };
  return (
    <ListHeading
      title={placesLead ? t`Places` : dishesTitle}
      note={isRanked && list.items.length > 1 ? bestFirstWords() : origin}
      actions={
        <>
          {isFiltered(filters) ? (
            <Button variant="link" size="sm" className="px-2" {...link} />
          ) : (
            <RateButton />
          )}
          {action}
        </>
      }
    />
  );
}

/** For the sheet, which does the scrolling. */
export function ResultRows(props: ResultsProps): ReactNode {
  const { t } = useLingui();
  const { list, places, placesLead } = useResults(props);
  const dishesTitle = useDishesTitle(props.controls, list.isOutsideView);
  const { position } = useMapOrigin();
  const hasDishes = list.items.length > 0;
  const placeList = (
    <PlaceList
      places={placesLead && hasDishes ? places.slice(0, PLACES_BEFORE_DISHES) : places}
      isUnrated={!props.controls.filters.q}
    />
  );
  return (
    <SheetQuery query={list}>
      <View className="gap-2.5">
        {placesLead && placeList}
        {placesLead && hasDishes && <Heading>{dishesTitle}</Heading>}
        {list.items.map((dish) => (
          <DishRow key={dish.id} dish={dish} from={position} />
        ))}
        <ShowMore query={list} />
        {!placesLead && places.length > 0 && (
          <>
            <Heading className="mt-2">{t`Places`}</Heading>
            {placeList}
          </>
        )}
        {!hasDishes && places.length === 0 && <NoResults controls={props.controls} />}
      </View>
    </SheetQuery>
  );
}

export function ResultList(props: ResultsProps): ReactNode {
  const { list, places } = useResults(props);
  const { position } = useMapOrigin();
  // A new search starts at the top.
  const key = JSON.stringify(props.controls.filters);
  return (
    <>
      <ResultsHeading {...props} />
      {places.length > 0 ? (
        <ScrollView
          key={key}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-4 pb-4"
        >
          <ResultRows {...props} />
        </ScrollView>
      ) : (
        <PagedList
          key={key}
          query={list}
          extraData={position}
          renderItem={(dish) => <DishRow dish={dish} from={position} />}
          empty={<NoResults controls={props.controls} />}
        />
      )}
    </>
  );
}
