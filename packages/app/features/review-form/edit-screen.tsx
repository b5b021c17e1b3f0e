import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { valuesOfVisit } from "@dish/app/components/review-drafts/values";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getVisit } from "@dish/domain/reviews/endpoints";
import type { Visit } from "@dish/domain/reviews/visit";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Composer } from "./composer";
import { FormSkeleton } from "./form-skeleton";

function Loading({ id, onLoaded }: { id: string; onLoaded: (visit: Visit) => void }) {
  const { t } = useLingui();
  const query = useApiQuery(getVisit, { params: { id } }, { staleTime: 0 });
  const visit = query.isFetching ? undefined : query.data;
  useEffect(() => visit && onLoaded(visit), [visit, onLoaded]);
  return (
    <Page title={t`Edit my review`} backTo="/my-reviews">
      <QueryView query={{ ...query, data: undefined }} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryView>
    </Page>
  );
}

/** The visit is read once, so that nothing changes under the person who is correcting it. */
function Correction({ id, draftKey }: { id: string; draftKey: string | undefined }) {
  const [visit, setVisit] = useState<Visit>();
  if (!visit) return <Loading id={id} onLoaded={setVisit} />;
  return (
    <Composer origin="edit" draftKey={draftKey} values={valuesOfVisit(visit)} edited={visit} />
  );
}

export function EditReviewScreen(): ReactNode {
  const { id, draft } = useLocalSearchParams<{ id: string; draft?: string }>();
  return <Correction key={id} id={id} draftKey={draft} />;
}
