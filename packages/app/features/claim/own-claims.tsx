import { listOwnClaims } from "@dish/domain/business/claims";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { usePagedQuery } from "../../utils/api/use-paged-query";
import { ClaimCard } from "./claim-card";

/** What comes above the form: the claims so far or, with none, why to make one. */
export function OwnClaims({ manage }: { manage: ReactNode }): ReactNode {
  const { t } = useLingui();
  const claims = usePagedQuery(listOwnClaims);
  const invitation = (
    <Text className="text-muted-foreground">
      {t`Reply to reviews, highlight dishes and see how each one is doing. Claiming is free.`}
    </Text>
  );
  return (
    <QueryView query={claims} skeleton={<SkeletonRows count={1} />} empty={invitation}>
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
