import { call } from "@dish/app/utils/api/call";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { uploadMedia } from "@dish/domain/media/endpoints";
import { formWithPhoto } from "./device";

export type UploadedPhoto = EndpointResponse<typeof uploadMedia>;

export async function uploadPhoto(
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<UploadedPhoto> {
  return call(uploadMedia, {}, { form: await formWithPhoto(uri), onProgress });
}
