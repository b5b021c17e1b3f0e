import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers the file in the system's share sheet, from which it can be saved or sent. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}
