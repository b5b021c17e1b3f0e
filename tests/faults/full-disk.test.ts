import { randomBytes } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import sharp from "sharp";
import { expect, it, onTestFinished } from "vitest";
import { PARIS_VIEW, reviewOfNewDish } from "../support/content";
import { createSite, signUp, tempPath } from "../support/site";
import { canMount, mountSmallDisk } from "../support/small-disk";

const MB = 1024 * 1024;

it.runIf(canMount)(
  "keeps a reserve from uploads, ends with the cause if that goes too, and loses nothing",
  async () => {
    const disk = await mountSmallDisk(tempPath("disk"), 120);
    onTestFinished(disk.unmount);
    const site = await createSite("embedded", { DATA_DIR: `${disk.path}/data` });
    const server = await site.start();
    const author = await signUp(server.url);
    const raw = { width: 1440, height: 1440, channels: 3 } as const;
    const noise = await sharp(randomBytes(1440 * 1440 * 3), { raw })
      .jpeg()
      .toBuffer();

    const uploads: string[] = [];
    let answer = await author.sendFile(noise);
    for (; answer.status === 201; answer = await author.sendFile(noise))
      uploads.push(answer.body.id);
    expect(answer.body).toMatchObject({ status: 503, code: "storage_unavailable" });
    await expect
      .poll(() => server.output(), { timeout: 10_000 })
      .toContain("the disk is nearly full");
    const review = await author.ok("POST", "/reviews", reviewOfNewDish(uploads.at(-1)));
    expect((await author.get(`/dishes?${PARIS_VIEW}`)).status).toBe(200);

    const filler = `${disk.path}/another program's file`;
    expect(() => writeFileSync(filler, Buffer.alloc(120 * MB))).toThrow("ENOSPC");
    expect(await server.ended).toEqual({
      code: 1,
      output: expect.stringMatching(/"fatal".*No space left on device/),
    });
    expect(await site.run("serve")).toEqual({
      code: 1,
      output: expect.stringContaining("its disk is full"),
    });

    rmSync(filler);
    await site.start(["serve"], { PORT: new URL(server.url).port });
    const { photoUrl } = await author.ok("GET", `/reviews/${review.id}`);
    expect((await fetch(photoUrl)).status).toBe(200);
  },
);
