import { tappedDish } from "@dish/app/components/dishes/open-dish";
import { Page } from "@dish/app/components/page/page";
import { chooseListed } from "@dish/app/components/places/chosen-place";
import { blankValues, valuesOfDish } from "@dish/app/components/review-drafts/values";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getDish } from "@dish/domain/dishes/endpoints";
import { getPlace } from "@dish/domain/places/endpoints";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Composer } from "./composer";
import { FormSkeleton } from "./form-skeleton";

export function NewReviewScreen(): ReactNode {
  const { t } = useLingui();
  const {
    dishId = "",
    placeId = "",
    draft,
  } = useLocalSearchParams<{ dishId?: string; placeId?: string; draft?: string }>();
  const dish = useApiQuery(
    getDish,
    { params: { id: dishId } },
    { enabled: Boolean(dishId), keepOffline: true },
  );
  const place = useApiQuery(
    getPlace,
    { params: { id: placeId } },
    { enabled: Boolean(placeId), keepOffline: true },
  );

  const knownDish = dish.data ?? tappedDish(dishId);

  // A dish or a place that cannot be loaded leaves its fields empty, and the form still opens.
  const isLoading =
    !knownDish && [dish, place].some((query) => query.isLoading && query.failureCount === 0);
  const [hasOpened, setOpened] = useState(false);
  if (!isLoading && !hasOpened) setOpened(true);
  if (!hasOpened) {
    return (
      <Page title={t`New review`}>
        <FormSkeleton />
      </Page>
    );
  }

  const values = knownDish
    ? valuesOfDish(knownDish)
    : blankValues({ place: place.data ? chooseListed(place.data) : null });
  const origin = `new:${dishId}${placeId}`;
  return <Composer key={draft ?? origin} origin={origin} draftKey={draft} values={values} />;
}
