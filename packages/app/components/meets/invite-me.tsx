import { cuisineName } from "@dish/app/components/cuisines/names";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { updateAccount } from "@dish/domain/account/endpoints";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { INVITATION_REACH_METRES } from "@dish/domain/meets/schedule";
import { LOVED_FROM } from "@dish/domain/taste/agreement";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Check } from "@dish/ui/src/icons/check";
import { Users } from "@dish/ui/src/icons/users";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

interface InviteMeProps {
  rating: number;
  cuisine: Cuisine;
  /** Where the dish was eaten. */
  place: Position;
}

/** After a good review. It draws nothing for someone already invited, or far from their area. */
export function InviteMe({ rating, cuisine, place }: InviteMeProps): ReactNode {
  const { t } = useLingui();
  const { cuisineLikes, homeLat: lat, homeLng: lng } = useAccount();
  const save = useApiMutation(updateAccount);
  const name = cuisineName(cuisine);
  if (save.isSuccess) {
    return (
      <Banner
        tone="teal"
        icon={Check}
        message={t`You will be invited to ${name} meals within 10 km. Change it in My profile.`}
      />
    );
  }
  const home = lat === null || lng === null ? null : { lat, lng };
  const isSettled =
    home &&
    (cuisineLikes.includes(cuisine) || metresBetween(home, place) > INVITATION_REACH_METRES);
  if (rating < LOVED_FROM || cuisine === "other" || isSettled) return null;
  const area = home ?? place;
  const body = { cuisineLikes: [...cuisineLikes, cuisine], homeLat: area.lat, homeLng: area.lng };
  return (
    <Button
      variant="outline"
      size="sm"
      icon={Users}
      loading={save.isPending}
      onPress={() => save.mutate({ body })}
    >
      {t`Invite me to ${name} meals around here`}
    </Button>
  );
}
