import { expect, test } from "vitest";
import { sha256 } from "../support/fixture";
import { recording, serverUrl } from "../support/world";

test("every photo is at its address, byte for byte", async () => {
  const photos = Object.entries(recording.photos);
  expect(photos).not.toEqual([]);
  for (const [path, hash] of photos) {
    const answer = await fetch(serverUrl() + path);
    expect.soft(sha256(new Uint8Array(await answer.arrayBuffer())), path).toBe(hash);
  }
});
