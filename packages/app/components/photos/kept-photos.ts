import { randomKey } from "@dish/app/utils/random-key";
import { useQuery } from "@tanstack/react-query";
import { z } from "zod";
import type { LocalPhoto } from "./local-photo";
import { deletePhotoFile, listPhotoFiles, photoFileUri, savePhotoFile } from "./photo-files";

const size = { width: z.number(), height: z.number() };

/** A photo moved out of the cache, known by name. Its crop is applied on sending, so it can be redone. */
export const keptPhotoSchema = z.object({
  name: z.string(),
  ...size,
  crop: z.object({ x: z.number(), y: z.number(), ...size }).optional(),
});

export type KeptPhoto = z.output<typeof keptPhotoSchema>;

export async function keepPhoto(
  accountId: string,
  { uri, width, height }: LocalPhoto,
): Promise<KeptPhoto> {
  const name = `${accountId}-${randomKey()}.jpg`;
  await savePhotoFile(name, uri);
  return { name, width, height };
}

export async function erasePhotosOf(accountId: string, except: string[] = []): Promise<void> {
  const names = await listPhotoFiles();
  const unneeded = names.filter((name) => name.startsWith(accountId) && !except.includes(name));
  await Promise.all(unneeded.map(deletePhotoFile));
}

export function useKeptPhotoUri(name: string): string | null | undefined {
  return useQuery({
    queryKey: ["kept-photo", name],
    queryFn: () => photoFileUri(name),
    networkMode: "always",
    staleTime: "static",
  }).data;
}
