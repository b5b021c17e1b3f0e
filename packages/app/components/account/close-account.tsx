import { coinsInWords } from "@dish/app/components/coins/words";
import { useAccount } from "@dish/app/provider/session/hooks";
import { forgetSession } from "@dish/app/provider/session/session";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { closeAccount } from "@dish/domain/account/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { TextField } from "@dish/ui/src/elements/text-field";
import { toast } from "@dish/ui/src/elements/toast";
import { Checkbox } from "@dish/ui/src/elements/toggles";
import { Trash2 } from "@dish/ui/src/icons/trash-2";
import { TriangleAlert } from "@dish/ui/src/icons/triangle-alert";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

const CONFIRMATION = "DELETE";

function CloseAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const account = useAccount();
  const balance = coinsInWords(account.coins);
  const [typed, setTyped] = useState("");
  const [deleteReviews, setDeleteReviews] = useState(false);
  const close = useApiMutation(closeAccount, {
    onSuccess: () => {
      forgetSession("signed_out");
      toast.success(t`Your account is closed`);
    },
  });

  return (
    <ConfirmDialog
      open
      onClose={onClose}
      title={t`Close your account?`}
      confirmLabel={t`Close my account`}
      destructive
      disabled={typed.trim() !== CONFIRMATION}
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
      {account.role === "user" ? null : (
        <Text variant="muted">
          {t`Any place you own is released. If you pay for a subscription, cancel it in your app store too, or its billing continues.`}
        </Text>
      )}
      <Checkbox
        label={t`Delete my reviews too`}
        hint={t`Otherwise they stay, signed “Former member”.`}
        checked={deleteReviews}
        onCheckedChange={setDeleteReviews}
      />
      <TextField
        label={t`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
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
