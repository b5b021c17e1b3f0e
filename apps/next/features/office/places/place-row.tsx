import { joinFacts } from "@dish/app/components/dishes/words";
import { actionReasons } from "@dish/app/components/moderation/reasons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { closePlace, type OfficePlace, reopenPlace } from "@dish/domain/places/office-endpoints";
import { ReasonDialog } from "@dish/next/features/office/reason-dialog";
import { Row } from "@dish/next/features/office/row";
import { Badge } from "@dish/ui/src/elements/badge";
import { Button } from "@dish/ui/src/elements/button";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { MapLink } from "./map-link";
import { MendButtons } from "./mend-buttons";

function CloseButton({ place: { id, name } }: { place: OfficePlace }) {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const close = useApiMutation(closePlace, { onSuccess: () => setAsking(false) });
  return (
    <>
      <Button
        variant="outline"
        size="sm"
        onPress={() => setAsking(true)}
      >{t`Close the place`}</Button>
      {isAsking && (
        <ReasonDialog
          title={t`Close the place`}
          description={t`The dishes of ${name} leave the map, and its coming meets are cancelled. Its owner, and whoever saved a dish there, is told this reason.`}
          presets={actionReasons.close_place}
          sending={close.isPending}
          onClose={() => setAsking(false)}
          onReason={(reason) => close.mutate({ params: { id }, body: { reason } })}
        />
      )}
    </>
  );
}

export function PlaceRow({ place }: { place: OfficePlace }): ReactNode {
  const { t } = useLingui();
  const reopen = useApiMutation(reopenPlace);
  const dishCount = plural(place.dishCount, { one: "# dish", other: "# dishes" });
  return (
    <Row
      title={
        <>
          {place.name}
          {place.closed && (
            <Badge tone="warning" label={t`Closed for good`} className="self-center" />
          )}
          {place.owned && <Badge tone="teal" label={t`Has an owner`} className="self-center" />}
          <span className="font-normal text-sm">
            <MapLink at={place} />
          </span>
        </>
      }
      lines={[joinFacts(place.address, dishCount, place.source)]}
    >
      <MendButtons place={place} />
      {place.closed ? (
        <Button
          variant="outline"
          size="sm"
          loading={reopen.isPending}
          onPress={() => reopen.mutate({ params: { id: place.id } })}
        >
          {t`Reopen`}
        </Button>
      ) : (
        <CloseButton place={place} />
      )}
    </Row>
  );
}
