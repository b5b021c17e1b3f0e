import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const SHARED_FOLDER = "shared";

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Offers the file in the system's share sheet, from which it can be opened, saved or sent. */
export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
