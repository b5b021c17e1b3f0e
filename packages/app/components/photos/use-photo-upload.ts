import type { ApiError } from "@dish/app/utils/api/api-error";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { fullCrop } from "./crop-geometry";
import { pickPhoto } from "./device";
import type { PhotoSource } from "./local-photo";
import { showPickFailure } from "./pick-failure";
import { framed, type UploadedPhoto, uploadPhoto } from "./upload";

interface PhotoUploadOptions {
  /** Sends only the square that an avatar shows, after offering the phone's own crop. */
  square?: boolean;
  onPickFailure?: (error: unknown) => void;
  onUploaded: (photo: UploadedPhoto) => void;
}

export interface PhotoUpload {
  pick: (source: PhotoSource) => void;
  /** The chosen photo on this device, for a preview. */
  uri: string | undefined;
  /** From 0 to 1. */
  progress: number;
  isBusy: boolean;
  /** Set after an upload that may succeed if tried again. */
  retry: (() => void) | undefined;
}

/** Picks a photo and uploads it at once. A review's photo goes through the outbox instead. */
export function usePhotoUpload({
  square,
  onUploaded,
  onPickFailure = showPickFailure,
}: PhotoUploadOptions): PhotoUpload {
  const [progress, setProgress] = useState(0);
  const {
    mutate,
    variables: uri,
    isPending,
    error,
  } = useMutation<UploadedPhoto, ApiError, string>({
    mutationFn: (file) => uploadPhoto(file, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: (photo) => onUploaded(photo),
    onError: showFailure,
  });

  async function pick(source: PhotoSource) {
    const photo = await pickPhoto(source, square);
    if (photo) mutate(square ? await framed(photo, fullCrop(photo, 1)) : photo.uri);
  }

  return {
    pick: (source) => void pick(source).catch(onPickFailure),
    uri,
    progress,
    isBusy: isPending,
    retry: uri && error?.isTemporary ? () => mutate(uri) : undefined,
  };
}
