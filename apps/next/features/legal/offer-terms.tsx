"use client";

import { allowances } from "@dish/domain/business/plans";
import { InlineLink, Operator, Part, Points } from "@dish/next/components/legal-parts";
import { SitePage } from "@dish/next/components/site-frame";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

const { highlights: freeHighlights, statisticsDays: freeDays } = allowances.free;
const { highlights: paidHighlights, statisticsDays: paidDays } = allowances.subscribed;

export function OfferTermsPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SitePage title={t`Subscription terms`}>
      <p>
        <Trans>
          These terms cover the monthly and yearly offers for restaurant owners, and add to the{" "}
          <InlineLink href="/terms">terms of use</InlineLink>.
        </Trans>
      </p>
      <Operator />
      <Part title={t`What you get`}>
        <Points>
          <li>{t`Free, once your claim is approved: replies to reviews, reporting a doubtful review, ${freeHighlights} highlighted dishes at each place and ${freeDays} days of statistics.`}</li>
          <li>{t`With a subscription: ${paidHighlights} highlighted dishes at each place and ${paidDays} days of statistics. One subscription covers all your places.`}</li>
        </Points>
        <p>{t`A subscription never changes a rating, a ranking or what is trending, and gives no power to remove a review.`}</p>
      </Part>
      <Part title={t`Price and renewal`}>
        <p>{t`The price and the period are shown above the Pay button. Your app store takes the payment, and renews the subscription for the same period until you cancel it. Refunds follow the store’s rules.`}</p>
      </Part>
      <Part title={t`Cancelling`}>
        <p>{t`You can cancel at any time in Business mode. Cancel in your app store too, or its billing continues. You keep everything until the end of the period that you paid for.`}</p>
        <p>{t`After that you return to the free allowance, and your ${freeHighlights} most reviewed highlights stay. Closing your account ends the subscription at once and releases your places, but does not stop the store’s billing.`}</p>
      </Part>
    </SitePage>
  );
}
