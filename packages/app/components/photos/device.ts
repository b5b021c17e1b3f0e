import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import {
  CameraRefused,
  type Crop,
  JPEG_QUALITY,
  type LocalPhoto,
  MOST_PHOTOS_AT_ONCE,
  type PhotoSource,
  shrunk,
} from "./local-photo";
import { takenOf } from "./taken";

/** An upright JPEG of a size worth sending, with none of the original's metadata. */
export async function renderPhoto(uri: string, crop?: Crop): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (crop)
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  // The size is read after decoding, since a picker may report it from before the rotation.
  const full = await context.renderAsync();
  const image = await context.resize({ width: shrunk(full).width }).renderAsync();
  try {
    const { uri: saved, width, height } = await image.saveAsync({ compress: JPEG_QUALITY });
    return { uri: saved, width, height };
  } finally {
    for (const held of [image, full, context]) held.release();
  }
}

async function photoOf({ uri, exif }: ImagePicker.ImagePickerAsset): Promise<LocalPhoto> {
  return { ...(await renderPhoto(uri)), taken: takenOf(exif) };
}

async function firstPhotoOf(result: ImagePicker.ImagePickerResult): Promise<LocalPhoto | null> {
  const asset = result.assets?.[0];
  return asset ? photoOf(asset) : null;
}

/** Null if the person turns back. `square` uses the system's own crop, which iOS has in no other shape. */
export async function pickPhoto(source: PhotoSource, square = false): Promise<LocalPhoto | null> {
  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: "images",
    allowsEditing: square,
    aspect: [1, 1],
    exif: true,
  };
  if (source === "gallery") return firstPhotoOf(await ImagePicker.launchImageLibraryAsync(options));
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraRefused();
  return firstPhotoOf(await ImagePicker.launchCameraAsync(options));
}

/** Each is opened when asked for, so that only one is in memory and a bad one spoils no other. */
export async function pickPhotos(): Promise<(() => Promise<LocalPhoto>)[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    exif: true,
    allowsMultipleSelection: true,
    selectionLimit: MOST_PHOTOS_AT_ONCE,
  });
  return (assets ?? []).map((asset) => () => photoOf(asset));
}

/** What was picked while Android had killed the app behind the picker. */
export async function recoverPickedPhoto(): Promise<LocalPhoto | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? firstPhotoOf(result) : null;
}

export async function formWithPhoto(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native's own kind of file part, which its uploader streams from the disk.
  form.append("file", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
  return form;
}
