"use client";

import { cuisineName } from "@dish/app/components/cuisines/names";
import { MeanRating } from "@dish/app/components/dishes/rating";
import { joinFacts, reviewCountWords } from "@dish/app/components/dishes/words";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { directionsUrl } from "@dish/domain/dishes/directions";
import { idSchema } from "@dish/domain/http/fields";
import { OPENSTREETMAP, OPENSTREETMAP_COPYRIGHT_URL } from "@dish/domain/places/place";
import { getSharedDish, type SharedDish } from "@dish/domain/places/shared-dish";
import { LinkButton } from "@dish/next/components/link-button";
import { SiteFrame } from "@dish/next/components/site-frame";
import { Badge } from "@dish/ui/src/elements/badge";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { Photo } from "@dish/ui/src/elements/photo";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { OpenButtons, SharedLink, useAddress } from "./page";

function DishCard({ dish }: { dish: SharedDish }) {
  const { t } = useLingui();
  const mapsApp = /iPhone|iPad/.test(navigator.userAgent) ? "apple-before-18.4" : "google";
  return (
    <>
      {dish.photoUrl ? (
        <Photo url={dish.photoUrl} alt={dish.name} className="aspect-[4/3] w-full rounded-xl" />
      ) : (
        <IconDisc icon={Utensils} tone="teal" size={64} />
      )}
      <div className="flex flex-col gap-1 [overflow-wrap:anywhere]">
        <h1 className="font-bold text-title">{dish.name}</h1>
        <div className="flex flex-wrap items-center gap-x-2">
          <MeanRating mean={dish.avgRating} />
          <span className="text-muted-foreground text-sm">
            {joinFacts(reviewCountWords(dish.reviewCount), cuisineName(dish.cuisine))}
          </span>
          {dish.retired && <Badge tone="warning" label={t`No longer served`} />}
        </div>
      </div>
      <div className="flex flex-wrap items-center gap-3 rounded-xl border border-border p-3">
        <div className="min-w-0 grow basis-36 [overflow-wrap:anywhere]">
          <p className="font-semibold">{dish.placeName}</p>
          <p className="text-muted-foreground text-sm">{dish.placeAddress}</p>
        </div>
        {!dish.retired && (
          <LinkButton
            href={directionsUrl(mapsApp, "walk", dish)}
            variant="outline"
            size="sm"
          >{t`Directions`}</LinkButton>
        )}
      </div>
      <p className="text-muted-foreground">{t`Members see its photos and reviews, and can meet over it.`}</p>
      <OpenButtons />
      {dish.placeSource === OPENSTREETMAP && (
        <ExternalLink
          href={OPENSTREETMAP_COPYRIGHT_URL}
          className="text-xs"
        >{t`© OpenStreetMap contributors`}</ExternalLink>
      )}
    </>
  );
}

export function SharedDishPage(): ReactNode {
  const { t } = useLingui();
  const address = useAddress();
  const id = idSchema.safeParse(address?.pathname.split("/")[2]).data;
  const query = { photo: address?.searchParams.get("photo") ?? undefined };
  const { data: dish, error } = useApiQuery(
    getSharedDish,
    { params: { id: id ?? "" }, query },
    { enabled: Boolean(id) },
  );
  const title = t`A dish worth a look`;
  if (!dish && (error || (address && !id))) {
    return (
      <SharedLink
        icon={Utensils}
        title={title}
        message={t`This dish cannot be shown. Open the app to find others nearby.`}
      />
    );
  }
  return (
    <SiteFrame title={dish ? joinFacts(dish.name, dish.placeName) : title}>
      <meta name="robots" content="noindex" />
      <main className="mx-auto flex w-full max-w-md flex-col gap-3 px-4 pt-4 pb-12">
        {dish ? <DishCard dish={dish} /> : <SkeletonRows count={3} />}
      </main>
    </SiteFrame>
  );
}
