import { showPickFailure } from "@dish/app/components/photos/pick-failure";
import { PhotoSourceMenu } from "@dish/app/components/photos/source-menu";
import { usePhotoUpload } from "@dish/app/components/photos/use-photo-upload";
import { hasCode } from "@dish/app/utils/api/api-error";
import type { ClaimSubmission } from "@dish/domain/business/claims";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { Field } from "@dish/ui/src/elements/field";
import { Photo } from "@dish/ui/src/elements/photo";
import { ProgressBar } from "@dish/ui/src/elements/progress-bar";
import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { Camera } from "@dish/ui/src/icons/camera";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

export function ProofField({
  control,
}: {
  control: Control<ClaimSubmission, unknown, ClaimSubmission>;
}): ReactNode {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const [preview, setPreview] = useState<string>();
  const { field, fieldState } = useController({ control, name: "mediaId" });
  const photo = usePhotoUpload({
    onPickFailure: (error) =>
      hasCode(error, "not_a_picture")
        ? toast.error(
            t`This file is not a picture. For a PDF, a screenshot or a photo of it will do.`,
          )
        : showPickFailure(error),
    onUploaded: ({ id, url }) => {
      setPreview(url);
      field.onChange(id);
    },
  });
  const choose = () => setChoosing(true);

  return (
    <Field label={t`Proof of ownership`} error={fieldState.error?.message}>
      {/* Not a hint, which the error would replace just when it is needed. */}
      <Text variant="muted">{t`A business registration, a lease or a recent bill that names the place. For a PDF, a screenshot will do. Only moderators see it, and it is deleted once they decide.`}</Text>
      {photo.isBusy || field.value ? (
        <Card className="flex-row items-center gap-3">
          <Photo url={photo.isBusy ? photo.uri : preview} alt="" className="h-16 w-16" />
          <View className="flex-1">
            {photo.isBusy ? (
              <ProgressBar label={t`Sending the picture`} value={photo.progress} />
            ) : (
              <Text variant="strong">{t`Proof added`}</Text>
            )}
          </View>
          <Button variant="link" size="sm" disabled={photo.isBusy} onPress={choose}>
            {t`Replace`}
          </Button>
        </Card>
      ) : (
        <Button variant="outline" icon={Camera} className="min-h-20" onPress={choose}>
          {t`Add a picture of the proof`}
        </Button>
      )}
      {photo.retry && (
        <Button variant="secondary" size="sm" onPress={photo.retry}>
          {t`Send the picture again`}
        </Button>
      )}
      <PhotoSourceMenu open={isChoosing} onClose={() => setChoosing(false)} onPick={photo.pick} />
    </Field>
  );
}
