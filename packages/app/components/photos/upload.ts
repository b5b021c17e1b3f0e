import { call } from "@dish/app/utils/api/call";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { uploadMedia } from "@dish/domain/media/endpoints";
import { fullCrop, inWholePixels } from "./crop-geometry";
import { formWithPhoto, renderPhoto } from "./device";
import type { Crop, LocalPhoto } from "./local-photo";

export type UploadedPhoto = EndpointResponse<typeof uploadMedia>;

/** Only what its frame showed: what that hid may be somebody's face. */
export async function framed(photo: LocalPhoto, crop: Crop = fullCrop(photo)): Promise<string> {
  const frame = inWholePixels(crop);
  const isWhole = frame.width === photo.width && frame.height === photo.height;
  return isWhole ? photo.uri : (await renderPhoto(photo.uri, frame)).uri;
}

export async function uploadPhoto(
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<UploadedPhoto> {
  return call(uploadMedia, {}, { form: await formWithPhoto(uri), onProgress });
}
