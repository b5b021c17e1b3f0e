import { CallButton } from "@dish/app/components/places/contact-buttons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { setBooking } from "@dish/domain/meets/endpoints";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { CircleCheck } from "@dish/ui/src/icons/circle-check";
import { Phone } from "@dish/ui/src/icons/phone";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

/** The app books nothing. A host does, and says so here. */
export function Booking({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const mark = useApiMutation(setBooking);
  const { booked, myRole } = meet;
  const isHosting = myRole === "host" || myRole === "co_host";
  const StatusIcon = booked ? CircleCheck : Phone;
  return (
    <View className="-my-1 min-h-8 flex-row flex-wrap items-center gap-x-2">
      <StatusIcon size={18} className={booked ? "text-green" : "text-muted-foreground"} />
      <Text variant={booked ? "label" : "muted"} className="shrink grow">
        {booked ? t`Table booked` : t`Table not booked yet`}
      </Text>
      {isHosting && (
        <View className="-mr-3 flex-row flex-wrap">
          {!booked && <CallButton phone={meet.placePhone} variant="link" size="sm" />}
          <Button
            key={String(booked)}
            variant="link"
            size="sm"
            loading={mark.isPending}
            onPress={() => mark.mutate({ params: { id: meet.id }, body: { booked: !booked } })}
          >
            {booked ? t`Undo` : t`I booked`}
          </Button>
        </View>
      )}
    </View>
  );
}
