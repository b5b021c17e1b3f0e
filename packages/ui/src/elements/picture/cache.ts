import { Image } from "expo-image";

/** For phones: a page cannot reach the browser's cache. */
export async function forgetPictures(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
