import { ApiError } from "@dish/app/utils/api/api-error";
import { call } from "@dish/app/utils/api/call";
import { uploadMedia } from "@dish/domain/media/endpoints";
import { MAX_PHOTO_BYTES, photoAtSize } from "@dish/domain/media/photos";
import { type Crop, JPEG_QUALITY, type LocalPhoto, type PhotoSource, shrunk } from "./local-photo";
import { type Taken, takenOf } from "./taken";

const blobAt = async (uri: string) => (await fetch(uri)).blob();

function formWith(file: Blob): FormData {
  const form = new FormData();
  form.append("file", file, "photo.jpg");
  return form;
}

/** Most browsers cannot read an iPhone's HEIC. The server can, or says what is wrong with the file. */
async function decodeOnServer(file: Blob): Promise<ImageBitmap> {
  if (file.size > MAX_PHOTO_BYTES) throw new ApiError("too_large", 413);
  const { url } = await call(uploadMedia, {}, { form: formWith(file) });
  return createImageBitmap(await blobAt(photoAtSize(url, "large")));
}

async function draw(image: ImageBitmap, crop?: Crop): Promise<LocalPhoto> {
  const from = crop ?? { x: 0, y: 0, width: image.width, height: image.height };
  const { width, height } = shrunk(from);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser gave no canvas");
  // JPEG has no transparency, and would show it as black.
  Object.assign(context, { fillStyle: "white", imageSmoothingQuality: "high" });
  context.fillRect(0, 0, width, height);
  context.drawImage(image, from.x, from.y, from.width, from.height, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export async function renderPhoto(uri: string, crop?: Crop): Promise<LocalPhoto> {
  return draw(await createImageBitmap(await blobAt(uri)), crop);
}

function chooseFiles(source: PhotoSource, multiple = false): Promise<File[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept: "image/*,.heic,.heif", hidden: true, multiple });
  if (source === "camera") input.setAttribute("capture", "environment");
  // Safari reports no change for an input that is outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

async function readTaken(file: File): Promise<Taken> {
  const { parse } = await import("exifr");
  const tags = await parse(await file.arrayBuffer(), { reviveValues: false });
  return takenOf({ ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude });
}

async function photoOf(file: File): Promise<LocalPhoto> {
  const photo = await draw(await createImageBitmap(file).catch(() => decodeOnServer(file)));
  return { ...photo, taken: await readTaken(file).catch(() => undefined) };
}

export async function pickPhoto(source: PhotoSource): Promise<LocalPhoto | null> {
  const [file] = await chooseFiles(source);
  return file ? photoOf(file) : null;
}

export async function pickPhotos(): Promise<(() => Promise<LocalPhoto>)[]> {
  return (await chooseFiles("gallery", true)).map((file) => () => photoOf(file));
}

export async function recoverPickedPhoto(): Promise<LocalPhoto | null> {
  return null;
}

export async function formWithPhoto(uri: string): Promise<FormData> {
  return formWith(await blobAt(uri));
}
