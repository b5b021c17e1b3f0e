import { Directory, File, Paths } from "expo-file-system";

// Found anew each time, because an update can move the documents folder.
const folder = () => new Directory(Paths.document, "draft-photos");

export async function savePhotoFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(new File(folder(), name));
}

export async function photoFileUri(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function listPhotoFiles(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map((file) => file.name)
    : [];
}

export async function deletePhotoFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}
