import { distanceWords, joinFacts } from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import { payerNames, tableLanguageNames } from "@dish/app/components/meets/choice-words";
import { datedWords, zoneWords } from "@dish/app/components/meets/when";
import { DirectionsButton } from "@dish/app/components/places/directions-button";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Card } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { CalendarClock } from "@dish/ui/src/icons/calendar-clock";
import { Languages } from "@dish/ui/src/icons/languages";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Wallet } from "@dish/ui/src/icons/wallet";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function Facts({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  const { place } = meet;
  return (
    <Card className="gap-0 pt-1">
      <ListItem icon={CalendarClock} title={datedWords(meet)} subtitle={zoneWords(meet.timeZone)} />
      <ListItem
        icon={MapPin}
        title={place.name}
        subtitle={joinFacts(place.address, distanceWords(position, place))}
      />
      <ListItem
        icon={Wallet}
        title={t(payerNames[meet.payer])}
        subtitle={t`The app does not book the table`}
      />
      {meet.language !== "any" && (
        <ListItem
          icon={Languages}
          title={t(tableLanguageNames[meet.language])}
          subtitle={t`Language at the table`}
        />
      )}
      <DirectionsButton to={place} placeName={place.name} size="sm" className="mt-2" />
    </Card>
  );
}
