import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Offers the file in the system's share sheet, from which it can be opened, saved or sent. */
export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
