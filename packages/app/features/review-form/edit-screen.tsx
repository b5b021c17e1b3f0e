import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { valuesOfReview } from "@dish/app/components/review-drafts/values";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getReview } from "@dish/domain/reviews/endpoints";
import type { Review } from "@dish/domain/reviews/review";
import { useLingui } from "@lingui/react/macro";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Composer } from "./composer";
import { FormSkeleton } from "./form-skeleton";

function Loading({ id, onLoaded }: { id: string; onLoaded: (review: Review) => void }) {
  const { t } = useLingui();
  const query = useApiQuery(getReview, { params: { id } }, { staleTime: 0 });
  const review = query.isFetching ? undefined : query.data;
  useEffect(() => review && onLoaded(review), [review, onLoaded]);
  return (
    <Page title={t`Edit my review`} backTo="/my-reviews">
      <QueryView query={{ ...query, data: undefined }} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryView>
    </Page>
  );
}

export function EditReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  // Read once: sending the new version replaces this one, and a refetch would find it gone.
  const [review, setReview] = useState<Review>();
  if (review?.id !== id.toLowerCase()) return <Loading id={id} onLoaded={setReview} />;
  if (review.authorId !== account.id) return <Redirect href={`/dish/${review.dishId}`} />;
  return <Composer origin={`edit:${review.id}`} values={valuesOfReview(review)} edited={review} />;
}
