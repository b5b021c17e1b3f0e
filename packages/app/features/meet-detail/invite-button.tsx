import { Button, type ButtonProps } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { InvitePicker } from "./invite-picker";

interface InviteButtonProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  meetId: string;
}

export function InviteButton({ meetId, ...look }: InviteButtonProps): ReactNode {
  const { t } = useLingui();
  const [isInviting, setInviting] = useState(false);
  return (
    <>
      <Button onPress={() => setInviting(true)} {...look}>{t`Invite someone`}</Button>
      {isInviting && <InvitePicker meetId={meetId} onClose={() => setInviting(false)} />}
    </>
  );
}
