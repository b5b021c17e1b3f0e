import { PersonAvatar } from "@dish/app/components/people/avatar";
import { PhotoSourceMenu } from "@dish/app/components/photos/source-menu";
import { usePhotoUpload } from "@dish/app/components/photos/use-photo-upload";
import { useAccount } from "@dish/app/provider/session/hooks";
import { rememberAccount } from "@dish/app/provider/session/session";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { updateAccount } from "@dish/domain/account/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Text } from "@dish/ui/src/elements/text";
import { Camera } from "@dish/ui/src/icons/camera";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CheckState } from "./check-state";

/** A chosen photo is sent at once, without waiting for the bio's Save. */
export function PhotoEditor(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const [shown, setShown] = useState<"sources" | "removal">();
  const close = () => setShown(undefined);
  const update = useApiMutation(updateAccount, {
    onSuccess: (changed) => {
      rememberAccount(changed);
      close();
    },
  });
  const setPhoto = (mediaId: string | null) => update.mutate({ body: { mediaId } });
  const photo = usePhotoUpload({ square: true, onUploaded: ({ id }) => setPhoto(id) });

  return (
    <View className="gap-3">
      <View className="items-center gap-3">
        <PersonAvatar person={account} size="xl" />
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            variant="outline"
            size="sm"
            icon={Camera}
            loading={photo.isBusy || update.isPending}
            onPress={() => setShown("sources")}
          >
            {account.photoUrl ? t`Change photo` : t`Add a photo`}
          </Button>
          {photo.retry && (
            <Button variant="outline" size="sm" onPress={photo.retry}>{t`Retry`}</Button>
          )}
          {account.photoUrl ? (
            <Button variant="ghost" size="sm" onPress={() => setShown("removal")}>
              {t`Remove photo`}
            </Button>
          ) : null}
        </View>
        <Text variant="muted" className="max-w-xs text-center">
          {t`Others see it blurred, unless they are your friend, unlock it or have Premium.`}
        </Text>
      </View>
      <CheckState of="photo" />
      <PhotoSourceMenu open={shown === "sources"} onClose={close} onPick={photo.pick} />
      <ConfirmDialog
        open={shown === "removal"}
        onClose={close}
        title={t`Remove your photo?`}
        description={t`You will have no profile photo until a new one is approved.`}
        confirmLabel={t`Remove photo`}
        destructive
        loading={update.isPending}
        onConfirm={() => setPhoto(null)}
      />
    </View>
  );
}
