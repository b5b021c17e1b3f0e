import { tempPaths } from "@dish/api/tests/support/temp-folder";
import { expect, it } from "vitest";
import { filePhotoStore } from "./file-photo-store";

const store = filePhotoStore(tempPaths()("photos"));

it("keeps a photo until it is removed", async () => {
  await store.put("ab12-small.webp", Uint8Array.of(1, 2, 3));
  expect([...((await store.get("ab12-small.webp")) ?? [])]).toEqual([1, 2, 3]);
  await store.remove("ab12-small.webp");
  await store.remove("ab12-small.webp");
  expect(await store.get("ab12-small.webp")).toBeNull();
});

it.each(["../secret", "ab/cd", "..", ""])("refuses the key %j", async (key) => {
  await expect(store.get(key)).rejects.toThrow("plain file name");
});
