import { randomKey } from "@dish/app/utils/random-key";
import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import { useQuery } from "@tanstack/react-query";
import { z } from "zod";
import { type LocalPhoto, MOST_PHOTOS_AT_ONCE } from "./local-photo";
import { deletePhotoFile, listPhotoFiles, photoFileUri, savePhotoFile } from "./photo-files";
import { showPickFailure } from "./pick-failure";
import { takenSchema } from "./taken";

const size = { width: z.number(), height: z.number() };

/** A photo moved out of the cache, known by name. Its crop is applied on sending, so it can be redone. */
export const keptPhotoSchema = z.object({
  name: z.string(),
  ...size,
  crop: z.object({ x: z.number(), y: z.number(), ...size }).optional(),
  taken: takenSchema.optional(),
});

export type KeptPhoto = z.output<typeof keptPhotoSchema>;

export async function keepPhoto(
  accountId: string,
  { uri, ...photo }: LocalPhoto,
): Promise<KeptPhoto> {
  const name = `${accountId}-${randomKey()}.jpg`;
  await savePhotoFile(name, uri);
  return { name, ...photo };
}

/** Says which could not be kept, and answers the rest. */
export async function keepEach(
  accountId: string,
  picked: (() => Promise<LocalPhoto>)[],
): Promise<KeptPhoto[]> {
  if (picked.length > MOST_PHOTOS_AT_ONCE) {
    toast.error(t`Choose at most ${MOST_PHOTOS_AT_ONCE} photos at once.`);
    return [];
  }
  const kept: KeptPhoto[] = [];
  for (const open of picked) {
    try {
      kept.push(await keepPhoto(accountId, await open()));
    } catch (error) {
      showPickFailure(error);
    }
  }
  return kept;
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
