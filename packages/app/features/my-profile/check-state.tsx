import { reasonWords } from "@dish/app/components/moderation/reasons";
import { useAccount } from "@dish/app/provider/session/hooks";
import { rememberAccount } from "@dish/app/provider/session/session";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import type { Account } from "@dish/domain/account/account";
import type { CheckedPart } from "@dish/domain/account/changes";
import { updateAccount } from "@dish/domain/account/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

interface CheckStateProps {
  of: CheckedPart;
  onWithdrawn?: (account: Account) => void;
}

/** Says where a replacement stands with the moderators, and offers to drop it. */
export function CheckState({ of, onWithdrawn }: CheckStateProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const update = useApiMutation(updateAccount, {
    onSuccess: (saved) => {
      rememberAccount(saved);
      onWithdrawn?.(saved);
    },
  });
  const { submittedName, displayName } = account;
  const rejection = account[`${of}Rejection`];
  const waits = of === "name" ? submittedName !== null : account[`${of}Status`] === "pending";
  if (!rejection && !waits) return null;

  const words = {
    name: {
      waiting: t`Others see ${displayName} until the name ${submittedName} is checked.`,
      rejected: t`Your name was not published`,
    },
    bio: {
      waiting: t`Your new bio is visible once checked.`,
      rejected: t`Your bio was not published`,
    },
    photo: {
      waiting: t`Your new photo is visible once checked.`,
      rejected: account.photoUrl
        ? t`Your new photo was not approved, so this one stays`
        : t`Your profile photo was not approved`,
    },
  }[of];
  const dropping = of === "photo" ? t`Dismiss` : t`Discard`;
  const action = (
    <Button
      variant="ghost"
      size="sm"
      loading={update.isPending}
      onPress={() => update.mutate({ body: { withdraw: of } })}
    >
      {rejection ? dropping : t({ message: "Withdraw", context: "replacement" })}
    </Button>
  );
  return rejection ? (
    <Banner
      tone="warning"
      icon={CircleAlert}
      title={words.rejected}
      message={reasonWords(rejection)}
      action={action}
    />
  ) : (
    <Banner icon={Hourglass} message={words.waiting} action={action} />
  );
}
