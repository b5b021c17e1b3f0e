import { cuisineName } from "@dish/app/components/cuisines/names";
import { RatingStars } from "@dish/app/components/dishes/rating";
import { priceAndTags } from "@dish/app/components/reviews/words";
import { formatDay } from "@dish/app/utils/format";
import type { ContentCard } from "@dish/domain/moderation/endpoints";
import { Badge } from "@dish/ui/src/elements/badge";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { MapLink } from "./places/map-link";
import { Namesakes } from "./places/namesakes";
import { momentWords } from "./words";

const ROW = "flex flex-wrap items-center gap-x-2 gap-y-1";
const NOTE = "text-muted-foreground text-sm";
const PROSE = "whitespace-pre-wrap [overflow-wrap:anywhere]";

function PlaceLine({ place }: { place: NonNullable<ContentCard["place"]> }) {
  const { t } = useLingui();
  return (
    <div>
      <div className={ROW}>
        <span className={`font-medium ${PROSE}`}>{place.name}</span>
        {place.isNew && <Badge tone="indigo" label={t`New place`} />}
      </div>
      <p className={`${NOTE} ${PROSE}`}>
        {place.address && `${place.address} · `}
        <MapLink at={place} />
      </p>
      <Namesakes place={place} />
    </div>
  );
}

interface ContentDetailsProps {
  content: ContentCard;
  /** The rating and `earlierText` are then those of the review that it answers. */
  isReply?: boolean;
}

/** Every word of a piece of content that others would see. */
export function ContentDetails({ content, isReply }: ContentDetailsProps): ReactNode {
  const { t } = useLingui();
  const { dish, place, rating, eatenOn, startsAt, text, earlierText } = content;
  const extras = priceAndTags(content);
  const day = eatenOn && formatDay(eatenOn);
  const start = startsAt && momentWords(startsAt);
  const stars = rating !== undefined && (
    <div className={ROW}>
      <RatingStars rating={rating} size={18} />
      {day && <span className={NOTE}>{t`Eaten ${day}`}</span>}
    </div>
  );
  return (
    <>
      {dish && (
        <div className={ROW}>
          <span className={`font-bold text-xl ${PROSE}`}>{dish.name}</span>
          <span className={NOTE}>{cuisineName(dish.cuisine)}</span>
          {dish.isNew && <Badge tone="indigo" label={t`New dish`} className="self-center" />}
        </div>
      )}
      {place && <PlaceLine place={place} />}
      {!isReply && stars}
      {start && <p className={NOTE}>{t`Starts ${start}, your time`}</p>}
      {(isReply || earlierText) && (
        <div className="flex flex-col gap-1 rounded-lg bg-muted p-3 text-sm">
          <p className="font-semibold">
            {isReply ? t`The review that it answers` : t`The version that it replaces`}
          </p>
          {isReply && stars}
          {earlierText && <p className={PROSE}>{earlierText}</p>}
        </div>
      )}
      {text && <p className={`text-lg ${PROSE}`}>{text}</p>}
      {extras && <p className={NOTE}>{extras}</p>}
    </>
  );
}
