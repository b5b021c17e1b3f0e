"use client";

import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { MOST_COINS_A_MONTH } from "@dish/domain/achievements/allowance";
import { BOOST_DAYS } from "@dish/domain/coins/prices";
import { InlineLink, Part, Points } from "@dish/next/components/legal-parts";
import { SitePage } from "@dish/next/components/site-frame";
import { Plural, Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ChallengeRewards, LadderRewards } from "./review-rewards";

function TimeToPublish() {
  const { t } = useLingui();
  const operator = useServerInfo().data?.operator;
  if (!operator) return null;
  if (!operator.reviewCheckDays)
    return <p>{t`The operator has set no maximum time for this check.`}</p>;
  return (
    <p>
      <Plural
        value={operator.reviewCheckDays}
        one="The operator undertakes to publish or refuse a review within # day."
        other="The operator undertakes to publish or refuse a review within # days."
      />
    </p>
  );
}

export function HowReviewsWorkPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SitePage title={t`How reviews work`}>
      <p>{t`A review covers one dish, with a photo, 1 to 5 stars, the day of the meal and, if the author wishes, a few words. Each member has one review of a dish at most. A restaurant never gets an overall score.`}</p>
      <Part title={t`Checks`}>
        <p>{t`A moderator reads every review before it is published, oldest first. Nothing is published automatically. Filters point out strong language, contact details and reused photos, but decide nothing.`}</p>
        <TimeToPublish />
        <p>{t`We do not verify that the author ate the dish, and we do not contact authors.`}</p>
        <p>
          <Trans>
            A review is refused if its photo does not show the dish, if the dish or the place is
            wrongly named, or if it breaks the <InlineLink href="/terms">terms of use</InlineLink>.
            The author is told why, and can mend it.
          </Trans>
        </p>
      </Part>
      <Part title={t`Order and ratings`}>
        <Points>
          <li>{t`A dish’s reviews are listed newest first, after the boosted ones.`}</li>
          <li>{t`Its rating is the plain mean of its published reviews.`}</li>
          <li>{t`The map and the lists favour dishes that are rated well by many, so 4.7 from 40 reviews comes before 5.0 from one.`}</li>
          <li>{t`Trending counts the reviews of the last 7 days within 5 km, weighted by their stars.`}</li>
        </Points>
      </Part>
      <Part title={t`What is paid for`}>
        <p>{t`An author can spend coins to pin their own review at the top of its dish for ${BOOST_DAYS} days. It is then labelled as paid. An owner can mark some dishes as highlighted, and more of them with a subscription. Neither changes a rating, a dish’s rank or Trending.`}</p>
      </Part>
      <Part title={t`Rewards for reviewing`}>
        <p>{t`Published reviews earn badges, coins and days of Premium. Each reward is given once, and never depends on the stars or the words. A reused photo counts once, except toward the number of dishes reviewed.`}</p>
        <LadderRewards />
        <p>{t`Each month also has three challenges. These are the ones that reviews can meet:`}</p>
        <ChallengeRewards />
        <p>{t`Nobody earns more than ${MOST_COINS_A_MONTH} coins for one month. A member who lists a dish can choose to be named on it as its first rater.`}</p>
      </Part>
      <Part title={t`How long a review is kept`}>
        <p>{t`There is no time limit. A review stays published until its author deletes it or a moderator removes it. It is also deleted if its author becomes the owner of the place. When duplicate dishes are merged, only an author’s latest visit stays public.`}</p>
      </Part>
      <Part title={t`Changes and doubts`}>
        <p>{t`Authors can edit or delete a review at any time. An edit is checked again. A review is dated the day that it was first sent, and also shows the day of its last edit.`}</p>
        <p>{t`Each person has one public review of a dish: their latest approved visit. Their earlier visits do not count. Prices and tags are what diners say, and nobody verifies them.`}</p>
        <p>{t`Any member can report a doubtful review, free of charge and with a reason. Owners can too, and can reply in public. They cannot rate their own place.`}</p>
      </Part>
    </SitePage>
  );
}
