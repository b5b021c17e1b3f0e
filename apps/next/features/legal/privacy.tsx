"use client";

import { InlineLink, Operator, Part, Points } from "@dish/next/components/legal-parts";
import { SitePage } from "@dish/next/components/site-frame";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function PrivacyPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SitePage title={t`Privacy policy`}>
      <p>{t`The operator is responsible for your data, and uses it only to run this service and keep it safe. There is no advertising, no tracking and no cookie.`}</p>
      <Operator />
      <Part title={t`What is kept`}>
        <Points>
          <li>{t`Your account: the identifier from your sign-in provider, your display name and your date of birth. No email address and no password.`}</li>
          <li>{t`What you post: reviews, photos, your bio and meets. Location and camera details are removed from every photo.`}</li>
          <li>{t`Your diary: your earlier visits to a dish, which only you see once a later one is published. A photo’s day and position are read on your device, to offer that day and to search for places near there.`}</li>
          <li>{t`What you do here: saved dishes, meets joined, friends, interests, blocks, reports, achievements, notifications and coin history.`}</li>
          <li>{t`Your monthly challenges, and the dishes that counted toward them, also after you delete their reviews, so that nothing is paid twice.`}</li>
          <li>{t`If you choose to give them: the cuisines and the types of meet that you like, and your home area, rounded to about 1 km.`}</li>
          <li>{t`If you are open to romantic meets and choose to say: your gender, whom you hope to meet and an age range. They only decide which romantic meets reach whom, are never shown, and are erased when you opt out. Your age by decade is shown to the other person of a date only if you agree.`}</li>
        </Points>
        <p>{t`Your position is sent with a search to find what is near, and is not stored. Your IP address is used to limit repeated sign-ins. Your device keeps your session, drafts and recently seen dishes.`}</p>
      </Part>
      <Part title={t`Who sees what`}>
        <Points>
          <li>{t`Members see your name, the month that you joined, your badges, number of meets attended, approved bio and approved reviews. They never see your date of birth or your home area.`}</li>
          <li>{t`On your profile, and on a meet that you host or ask to join, members see how your approved ratings compare with theirs, the dishes that you both loved and your favourites. A table sees what its members love in common. Your friends also see your ratings on dishes, on the map and among recent meals. Nobody sees your saved dishes.`}</li>
          <li>{t`You are listed under “People with your taste” only if you agree to it, and you can turn it off there. The list shows no distance and no home.`}</li>
          <li>{t`Anyone with a dish’s link sees its place and average rating, and no names. They see your photo only if you shared the link with it.`}</li>
          <li>{t`Your profile photo is blurred, except for friends, Premium members and those who unlock it with coins.`}</li>
          <li>{t`The host of an open meet is named on it. Guests are named only to the others at the table.`}</li>
          <li>{t`The host of a date for two sees your profile when you ask to join. A table sees the field and aim that you give, and others see only the mix. Nobody sees your answer to “Who came?”.`}</li>
          <li>{t`A friendly meet that you host shows each member the cuisines that you both like.`}</li>
          <li>{t`Someone you mark interest in learns of it if it is mutual, or if they have Premium.`}</li>
          <li>{t`Moderators see what waits for a check, what is reported, and the log of their decisions.`}</li>
        </Points>
      </Part>
      <Part title={t`Other companies`}>
        <p>{t`Your sign-in provider knows that you sign in here, and your app store handles payments. The provider of the map sees the area that you look at, and your maps app gets the destination when you ask for directions.`}</p>
        <p>{t`Usage statistics are off unless you turn them on. Even then, this version sends no statistics and no crash reports.`}</p>
      </Part>
      <Part title={t`For how long`}>
        <p>{t`Your data is kept while your account is open, unless you delete it sooner. The photo of a refused review is kept for 30 days, so that you can mend the review. What is erased can remain in the operator’s backups until those are replaced.`}</p>
      </Part>
      <Part title={t`When you close your account`}>
        <p>{t`Your profile, ties, sessions and unchecked content are erased at once. Approved reviews stay, signed “Former member”, unless you ask for them to be deleted too. Past meets, coin history and moderators’ decisions stay without your name.`}</p>
        <p>{t`So that closing and signing up again escapes nothing, codes made from your sign-in identifier with a secret key are kept for two years. The identifier itself is not kept, and the codes serve only for this:`}</p>
        <Points>
          <li>{t`A suspension, the blocks that you received and the outcome of an open report apply to a new account too.`}</li>
          <li>{t`If you rate a dish again, the new review replaces your former one. Each dish has a code of its own, so none of them leads to a list of your reviews.`}</li>
          <li>{t`The joins that you used still count for 30 days, and a removal from a meet holds until that meet starts.`}</li>
        </Points>
        <p>{t`Open reports by you or about you stay until they are decided. An answer that another member has already received, which may hold your name, is stored for up to 30 days so that a repeated request acts once.`}</p>
      </Part>
      <Part title={t`Your rights`}>
        <p>
          <Trans>
            In Settings you can download your data. You can edit or delete what you posted, and{" "}
            <InlineLink href="/close-account">close your account</InlineLink>. For anything else,
            write to the operator. You can also complain to your data protection authority, which in
            France is the CNIL.
          </Trans>
        </p>
      </Part>
    </SitePage>
  );
}
