"use client";

import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { APP_PATH } from "@dish/next/components/brand";
import { InlineLink } from "@dish/next/components/legal-parts";
import { LinkButton } from "@dish/next/components/link-button";
import { SiteFrame } from "@dish/next/components/site-frame";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Bands } from "./bands";
import { PhonePicture } from "./phone-picture";

function DemoNote() {
  const isDemo = Boolean(useServerInfo().data?.demo);
  return (
    <p className="min-h-10 max-w-md text-muted-foreground text-sm">
      {isDemo && (
        <Trans>
          This is a demo, with made-up people and places. Approve your own reviews in the{" "}
          <InlineLink href="/office">back office</InlineLink>.
        </Trans>
      )}
    </p>
  );
}

export function HomePage(): ReactNode {
  const { t } = useLingui();
  const promise = t`Find the best plates around you, then meet someone over one.`;
  return (
    <SiteFrame title={t`Rate the dish, not the restaurant`}>
      <meta name="description" content={promise} />
      <main className="mx-auto flex w-full max-w-6xl flex-col gap-16 px-4 pb-16">
        <section className="flex flex-col items-center gap-6 rounded-3xl bg-teal-soft px-5 py-10 md:flex-row md:justify-between md:gap-10 md:px-10 lg:px-20">
          <div className="flex w-full min-w-0 max-w-xl flex-col gap-5">
            <h1 className="font-bold text-hero tracking-tight lg:text-hero-wide">{t`Rate the dish, not the restaurant.`}</h1>
            <p className="text-muted-foreground text-subtitle">{promise}</p>
            <div className="flex flex-wrap gap-3">
              <LinkButton
                href={APP_PATH}
                className="px-6 max-sm:w-full"
              >{t`Open the app`}</LinkButton>
              <LinkButton
                href="/how-reviews-work"
                variant="outline"
                className="max-sm:w-full"
              >{t`How reviews work`}</LinkButton>
            </div>
            <DemoNote />
          </div>
          <PhonePicture />
        </section>
        <Bands />
        <section className="flex flex-col gap-5 rounded-3xl bg-muted p-6 md:flex-row md:items-center md:p-10">
          <div className="flex-1 md:min-w-[50%]">
            <h2 className="font-bold text-title tracking-tight">{t`Do you run a restaurant?`}</h2>
            <p className="mt-1 text-muted-foreground">{t`Claim it for free to reply to reviews, highlight dishes and see how each one is doing.`}</p>
          </div>
          <LinkButton href="/claim">{t`Claim your place`}</LinkButton>
        </section>
      </main>
    </SiteFrame>
  );
}
