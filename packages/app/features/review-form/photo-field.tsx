import { CropDialog } from "@dish/app/components/photos/crop-dialog";
import { pickPhoto, pickPhotos } from "@dish/app/components/photos/device";
import { KeptPhotoView } from "@dish/app/components/photos/kept-photo-view";
import { type KeptPhoto, keepEach, keepPhoto } from "@dish/app/components/photos/kept-photos";
import type { PhotoSource } from "@dish/app/components/photos/local-photo";
import { showPickFailure } from "@dish/app/components/photos/pick-failure";
import { PhotoSourceMenu } from "@dish/app/components/photos/source-menu";
import { pickingForAtom } from "@dish/app/components/review-drafts/drafts";
import { draftForEach } from "@dish/app/components/review-drafts/photo-drafts";
import { dayOfPhoto, type ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { useAccount } from "@dish/app/provider/session/hooks";
import type { Review } from "@dish/domain/reviews/review";
import { Button } from "@dish/ui/src/elements/button";
import { Photo } from "@dish/ui/src/elements/photo";
import { Spinner } from "@dish/ui/src/elements/spinner";
import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { Camera } from "@dish/ui/src/icons/camera";
import { Crop } from "@dish/ui/src/icons/crop";
import { Images } from "@dish/ui/src/icons/images";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { Pressable, View } from "react-native";

function PhotoAction({
  icon: ActionIcon,
  label,
  onPress,
}: {
  icon: Icon;
  label: string;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-black/70 px-3 py-1.5">
        <ActionIcon size={15} className="text-white" />
        <Text className="font-medium text-sm text-white">{label}</Text>
      </View>
    </Pressable>
  );
}

function Invitation(props: {
  message: string;
  isBusy: boolean;
  onPick: (source: PhotoSource) => void;
  onPickSeveral: (() => void) | undefined;
}) {
  const { t } = useLingui();
  return (
    <View className="min-h-64 items-center justify-center gap-3 rounded-xl bg-teal-soft p-4">
      {props.isBusy ? (
        <Spinner label={t`Loading`} className="h-10" />
      ) : (
        <Camera size={40} strokeWidth={1.5} className="text-teal" />
      )}
      <Text variant="strong" className="text-center">
        {props.message}
      </Text>
      <View className="w-full max-w-xs flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow px-3"
          icon={Camera}
          onPress={() => props.onPick("camera")}
        >{t`Camera`}</Button>
        <Button
          variant="outline"
          className="grow px-3"
          icon={Images}
          onPress={() => props.onPick("gallery")}
        >{t`Gallery`}</Button>
      </View>
      {props.onPickSeveral && (
        <Button
          variant="link"
          size="sm"
          className="-mb-2"
          onPress={props.onPickSeveral}
        >{t`Add several photos`}</Button>
      )}
    </View>
  );
}

interface PhotoFieldProps {
  form: ReviewFormHandle;
  draftKey: string;
  edited: Review | undefined;
  beforePicking: () => void;
}

export function PhotoField({ form, draftKey, edited, beforePicking }: PhotoFieldProps): ReactNode {
  const { t } = useLingui();
  const accountId = useAccount().id;
  const { value: photo, onChange } = useController({ control: form.control, name: "photo" }).field;
  const setPickingFor = useSetAtom(pickingForAtom);
  const [shown, setShown] = useState<"sources" | "crop" | "busy" | null>(null);
  const close = () => setShown(null);

  function take(next: KeptPhoto) {
    // The day follows the photo, unless it was chosen.
    if (!edited && form.getValues("eatenOn") === dayOfPhoto(photo)) {
      form.setValue("eatenOn", dayOfPhoto(next));
    }
    onChange(next);
  }

  async function whilePicking(work: () => Promise<void>) {
    beforePicking();
    setPickingFor(draftKey);
    setShown("busy");
    await work().catch(showPickFailure);
    setPickingFor(null);
    close();
  }

  const pick = (source: PhotoSource) =>
    whilePicking(async () => {
      const picked = await pickPhoto(source);
      if (picked) take(await keepPhoto(accountId, picked));
    });

  const pickSeveral = () =>
    whilePicking(async () => {
      const [first, ...others] = await keepEach(accountId, await pickPhotos());
      if (first) take(first);
      draftForEach(others);
      const count = others.length;
      if (count > 0)
        toast.success(
          plural(count, {
            one: "The other photo is kept as a draft",
            other: "The # other photos are kept as drafts",
          }),
        );
    });

  if (!photo && !edited?.photoUrl) {
    const message = edited
      ? t`Your earlier photo is kept, unless you choose another.`
      : t`Start with a photo of the dish`;
    return (
      <Invitation
        message={message}
        isBusy={shown === "busy"}
        onPick={pick}
        onPickSeveral={edited ? undefined : pickSeveral}
      />
    );
  }

  return (
    <View className="w-full max-w-md self-center">
      {photo && <KeptPhotoView photo={photo} alt={t`Your photo`} />}
      {!photo && edited && (
        <Photo
          url={edited.photoUrl}
          thumbhash={edited.thumbhash}
          fit="contain"
          alt={t`Your photo`}
          className="aspect-[4/3] rounded-xl"
        />
      )}
      <View className="absolute right-2.5 bottom-1 flex-row gap-2">
        {photo && <PhotoAction icon={Crop} label={t`Crop`} onPress={() => setShown("crop")} />}
        <PhotoAction icon={Camera} label={t`Retake`} onPress={() => setShown("sources")} />
      </View>
      <PhotoSourceMenu open={shown === "sources"} onClose={close} onPick={pick} />
      {photo && shown === "crop" && (
        <CropDialog
          photo={photo}
          onClose={close}
          onCrop={(cropped) => {
            onChange(cropped);
            close();
          }}
        />
      )}
    </View>
  );
}
