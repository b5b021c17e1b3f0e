import { listOwnClaims } from "@dish/domain/business/claims";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Heading } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { usePagedQuery } from "../../utils/api/use-paged-query";
import { ClaimCard } from "./claim-card";

interface OwnClaimsProps {
  /** Leads from an approved claim to business mode. */
  manage: ReactNode;
  empty?: ReactNode;
}

/** Comes above the form, which it gives a heading. */
export function OwnClaims({ manage, empty = null }: OwnClaimsProps): ReactNode {
  const { t } = useLingui();
  const claims = usePagedQuery(listOwnClaims);
  return (
    <QueryView query={claims} skeleton={<SkeletonRows count={1} />} empty={empty}>
      {() => (
        <>
          <Section title={t`Your claims`}>
            {claims.items.map((claim) => (
              <ClaimCard key={claim.id} claim={claim} manage={manage} />
            ))}
            {claims.hasNextPage && (
              <Button
                variant="outline"
                loading={claims.isFetchingNextPage}
                onPress={claims.loadMore}
              >
                {t`Show more`}
              </Button>
            )}
          </Section>
          <Heading className="pt-2">{t`New claim`}</Heading>
        </>
      )}
    </QueryView>
  );
}
