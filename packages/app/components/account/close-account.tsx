import { coinsInWords } from "@dish/app/components/coins/words";
import { useAccount } from "@dish/app/provider/session/hooks";
import { forgetSession } from "@dish/app/provider/session/session";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { closeAccount } from "@dish/domain/account/endpoints";
import { getBusiness } from "@dish/domain/business/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { TextField } from "@dish/ui/src/elements/text-field";
import { toast } from "@dish/ui/src/elements/toast";
import { Checkbox } from "@dish/ui/src/elements/toggles";
import { Trash2 } from "@dish/ui/src/icons/trash-2";
import { TriangleAlert } from "@dish/ui/src/icons/triangle-alert";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";

const CONFIRMATION = "DELETE";

export const STILL_OPEN = msg`Your session has ended, and your account may still be open. Sign in again to close it.`;

/** Text held above a `Dialog` reaches it a render late, and a phone undoes each keystroke meanwhile. */
function ConfirmationField({ onConfirmed }: { onConfirmed: (confirmed: boolean) => void }) {
  const { t } = useLingui();
  const [typed, setTyped] = useState("");
  const confirmed = typed.trim() === CONFIRMATION;
  useEffect(() => onConfirmed(confirmed), [confirmed, onConfirmed]);
  return (
    <TextField
      label={t`Type ${CONFIRMATION} to confirm`}
      value={typed}
      onChangeText={setTyped}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

function CloseAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const account = useAccount();
  const balance = coinsInWords(account.coins);
  const business = useApiQuery(getBusiness);
  const subscription = business.data?.subscription;
  const mayBeBilled =
    business.isError ||
    (subscription && (subscription.inForce || subscription.status !== "cancelled"));
  const [confirmed, setConfirmed] = useState(false);
  const [deleteReviews, setDeleteReviews] = useState(false);
  const close = useApiMutation(closeAccount, {
    onSuccess: () => {
      forgetSession("signed_out");
      toast.success(t`Your account is closed`);
    },
    onError: ({ code }) => {
      if (code === "unauthenticated") toast.error(t(STILL_OPEN));
    },
  });

  return (
    <ConfirmDialog
      open
      onClose={onClose}
      title={t`Close your account?`}
      confirmLabel={t`Close my account`}
      destructive
      disabled={!confirmed}
      loading={close.isPending}
      onConfirm={() => close.mutate({ query: { deleteReviews: `${deleteReviews}` } })}
    >
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t`This is immediate and cannot be undone`}
        message={t`You lose your balance of ${balance} and any remaining Premium.`}
      />
      <Text variant="muted">
        {t`Your profile, friends and achievements are erased, and the meets you host are cancelled.`}
      </Text>
      {mayBeBilled ? (
        <Banner
          tone="gold"
          message={t`If you pay for a subscription, cancel it in your app store too, or its billing continues.`}
        />
      ) : null}
      {account.ownsPlace && <Text variant="muted">{t`Any place you own is released.`}</Text>}
      <Checkbox
        label={t`Delete my reviews too`}
        hint={t`Otherwise they stay, signed “Former member”.`}
        checked={deleteReviews}
        onCheckedChange={setDeleteReviews}
      />
      <ConfirmationField onConfirmed={setConfirmed} />
    </ConfirmDialog>
  );
}

export function CloseAccount(): ReactNode {
  const { t } = useLingui();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListItem
        icon={Trash2}
        title={t`Close account`}
        destructive
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {asking && <CloseAccountDialog onClose={() => setAsking(false)} />}
    </>
  );
}
