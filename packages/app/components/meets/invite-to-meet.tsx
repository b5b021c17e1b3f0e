import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import type { Profile } from "@dish/domain/people/profile";
import { Button } from "@dish/ui/src/elements/button";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Send } from "@dish/ui/src/icons/send";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { abilitiesIn } from "./abilities";
import { InviteButton } from "./invite-button";
import { InviteDialog } from "./invite-dialog";
import { useComingMeets } from "./queries";
import { shortWhenWords } from "./when";

/** For a profile. It draws nothing unless the viewer has a table with a seat to offer. */
export function InviteToMeet({ person }: { person: Profile }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const name = person.displayName;
  const meets = useComingMeets().items.filter(
    (meet) =>
      abilitiesIn(meet).canInvite &&
      (meet.audience === "open" || person.friend) &&
      !meet.members.some(({ id }) => id === person.id),
  );
  const close = () => setOpen(false);
  if (meets.length === 0) return null;
  return (
    <>
      <Button variant="outline" icon={Send} onPress={() => setOpen(true)}>
        {t`Invite to a meet`}
      </Button>
      {isOpen && (
        <InviteDialog title={t`Invite ${name}`} onClose={close}>
          {meets.map((meet) => (
            <ListItem
              key={meet.id}
              leading={<DishPhoto of={meet.dish} className="h-12 w-12" />}
              title={meet.dish.name}
              subtitle={shortWhenWords(meet)}
              trailing={
                <InviteButton meetId={meet.id} person={person} onClose={close} onSent={close} />
              }
            />
          ))}
        </InviteDialog>
      )}
    </>
  );
}
