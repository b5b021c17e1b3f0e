import { SHARED_FOLDER } from "@dish/app/utils/share-file";
import { forgetPictures } from "@dish/ui/src/elements/picture/cache";
import { Directory, Paths } from "expo-file-system";

const FOLDERS = [SHARED_FOLDER, "ImagePicker", "ImageManipulator"];

/** What libraries keep of an account: the photos that it saw or picked, and the files it exported. */
export async function eraseCaches(): Promise<void> {
  await forgetPictures();
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
