import { fullWhenWords } from "@dish/app/components/meets/when";
import { dishAtPlaceWords } from "@dish/app/components/meets/words";
import { useAccount } from "@dish/app/provider/session/hooks";
import { copyText } from "@dish/app/utils/copy-text";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { t } from "@lingui/core/macro";

/** For someone trusted, who has no account: where, when and with whom. */
function planText(meet: MeetDetail, ownId: string): string {
  const meal = dishAtPlaceWords(meet);
  const when = fullWhenWords(meet);
  const { name, address, lat, lng } = meet.place;
  const where = [name, address].filter(Boolean).join(", ");
  const names = meet.members
    .filter(({ id }) => id !== ownId)
    .flatMap(({ displayName }) => displayName ?? [])
    .join(", ");
  return [
    t`My plan: ${meal}, through Dish Rating Social.`,
    t`When: ${when}`,
    t`Where: ${where}`,
    names && t`With: ${names}`,
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`,
  ]
    .filter(Boolean)
    .join("\n");
}

export function useCopyPlan(meet: MeetDetail): () => void {
  const { id } = useAccount();
  return () => void copyText(planText(meet, id), t`Plan copied. Send it to someone you trust.`);
}
