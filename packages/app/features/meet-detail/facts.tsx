import { usualPriceWords } from "@dish/app/components/dishes/facts";
import { distanceWords, joinFacts } from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { payerNames, tableLanguageNames } from "@dish/app/components/meets/choice-words";
import { datedWords, zoneWords } from "@dish/app/components/meets/when";
import { outingWords } from "@dish/app/components/meets/words";
import { DirectionsButton } from "@dish/app/components/places/directions-button";
import { openingWords } from "@dish/app/components/places/opening-words";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { isOver } from "@dish/domain/meets/meet";
import { Card } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { CalendarClock } from "@dish/ui/src/icons/calendar-clock";
import { Languages } from "@dish/ui/src/icons/languages";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Ticket } from "@dish/ui/src/icons/ticket";
import { Wallet } from "@dish/ui/src/icons/wallet";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function Facts({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  const { place } = meet;
  const isComing = !isOver(meet.state);
  const outing = outingWords(meet);
  const hours =
    isComing && meet.opening?.open ? openingWords(meet.opening, new Date(meet.startsAt)) : null;
  return (
    <Card className="gap-0 py-1">
      <ListItem
        icon={CalendarClock}
        title={datedWords(meet)}
        subtitle={joinFacts(zoneWords(meet), hours) || undefined}
      />
      <ListItem
        icon={MapPin}
        title={place.name}
        subtitle={joinFacts(place.address, distanceWords(position, place))}
      />
      {outing ? <ListItem icon={Ticket} title={outing} subtitle={t`After the meal`} /> : null}
      <ListItem
        icon={Wallet}
        title={t(payerNames[meet.payer])}
        subtitle={usualPriceWords(meet.usualPrice) ?? undefined}
      />
      {meet.language !== "any" && (
        <ListItem
          icon={Languages}
          title={t(tableLanguageNames[meet.language])}
          subtitle={t`Language at the table`}
        />
      )}
      {isComing && !abilitiesIn(meet).isOnTheWay && (
        <DirectionsButton to={place} placeName={place.name} size="sm" className="my-2" />
      )}
    </Card>
  );
}
