import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { ownMigrations } from "@dish/api/backup/schema";
import { media } from "@dish/api/db/schema/media";
import { photoAtSize } from "@dish/domain/media/photos";
import { HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { eq, sql } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { picture } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const person = await server.signUp();
const formats = `${process.env.SAMPLE_DATA_DIR}/photo-formats`;
const flat = (background, width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 4, background } });

async function served(bytes, name = "photo.jpg", size = "large") {
  const { status, body } = await person.sendFile(bytes, name);
  expect(status).toBe(201);
  return Buffer.from(await (await fetch(photoAtSize(body.url, size))).arrayBuffer());
}

const pixelsOf = (image, side) =>
  image.resize(side, side, { fit: "fill", fastShrinkOnLoad: false }).removeAlpha().raw().toBuffer();

async function meanDifference(one, other, side = 16) {
  const [ours, theirs] = await Promise.all([pixelsOf(one, side), pixelsOf(other, side)]);
  return ours.reduce((sum, value, at) => sum + Math.abs(value - theirs[at]), 0) / ours.length;
}

test("no served size keeps any metadata, and each fits its size", async () => {
  const tagged = await sharp(await picture("tagged", 1600))
    .withExif({
      IFD0: { Make: "Phone" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "48/1 51/1 0/1" },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  for (const [size, width] of [
    ["small", 320],
    ["medium", 800],
    ["large", 1440],
  ]) {
    const { exif, xmp, iptc, ...found } = await sharp(
      await served(tagged, "photo.jpg", size),
    ).metadata();
    expect([exif, xmp, iptc, found.width]).toEqual([undefined, undefined, undefined, width]);
  }
});

test.each([
  ["CMYK", () => flat("#c86432").toColourspace("cmyk").jpeg(), "#c86432", 12],
  ["Display P3", () => flat("#c83232").withIccProfile("p3").jpeg(), "#c83232", 3],
  ["greyscale", () => flat("#808080").toColourspace("b-w").png(), "#808080", 3],
  ["transparent", () => flat("#00000000").png(), "#ffffff", 3],
])("a %s picture keeps natural colours", async (_kind, make, colour, tolerance) => {
  const result = await served(await make().toBuffer());
  expect(await meanDifference(sharp(result), flat(colour))).toBeLessThan(tolerance);
});

test.each([
  [
    "an SVG",
    415,
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ["a PDF", 415, async () => Buffer.from("%PDF-1.7\n1 0 obj\n<<>>\nendobj\n")],
  ["an empty file", 400, async () => Buffer.alloc(0)],
  ["a cut-off JPEG", 400, async () => (await picture("cut", 900)).subarray(0, 6000)],
  ["a file over 25 MB", 413, async () => Buffer.alloc(25 * 1024 * 1024 + 1)],
  [
    "over 52 megapixels",
    413,
    () => flat("white", 7220, 7220).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])("%s is refused with %i and a reason", async (_what, status, make) => {
  const answer = await person.sendFile(await make());
  expect([answer.status, answer.body.detail]).toEqual([status, expect.any(String)]);
});

test("a signed address lasts ten minutes, and cannot be altered", async () => {
  const { url } = (await person.sendFile(await picture())).body;
  const statusOf = async (address) => (await fetch(address)).status;
  expect(await statusOf(url.replace(/expires=\d/, "expires=9"))).toBe(404);
  expect(await statusOf(url.replace("large.webp", "blur.webp"))).toBe(404);
  server.advance(9 * MINUTE_MS);
  expect(await statusOf(url)).toBe(200);
  server.advance(MINUTE_MS);
  expect(await statusOf(url)).toBe(404);
  server.advance(MINUTE_MS);
  expect(await statusOf(url)).toBe(404);
});

test("a store that is down gives a clear error, and unattached uploads leave no file", async () => {
  const { photoStore } = server.platform;
  vi.spyOn(server.platform.logger, "error").mockImplementationOnce(() => {});
  vi.spyOn(photoStore, "put").mockRejectedValueOnce(new Error("ENOSPC"));
  const { status, body } = await person.sendFile(await picture());
  expect([status, body.code]).toEqual([503, "storage_unavailable"]);
  expect(photoStore.files.size).toBeGreaterThan(0);
  server.advance(25 * HOUR_MS);
  await server.sweep();
  expect([photoStore.files.size, await server.db.$count(media)]).toEqual([0, 0]);
});

describe.skipIf(!existsSync(formats))("real files", () => {
  test.each([3, 6, 8])("orientation %i is served upright", async (orientation) => {
    const result = await served(await readFile(`${formats}/Landscape_${orientation}.jpg`));
    expect(await meanDifference(sharp(result), sharp(`${formats}/Landscape_1.jpg`))).toBeLessThan(
      3,
    );
  });

  test.each([
    "jpeg-with-webp-extension.webp",
    "progressive.jpg",
    "fox-8bit.avif",
    "display-p3-rotated.jpg",
    "alpha.png",
  ])("%s is accepted by its content", async (name) => {
    const original = sharp(`${formats}/${name}`, { autoOrient: true }).flatten({
      background: "white",
    });
    const result = await served(await readFile(`${formats}/${name}`), name);
    expect(
      await meanDifference(
        sharp(result),
        sharp(await original.png({ compressionLevel: 0 }).toBuffer()),
      ),
    ).toBeLessThan(3);
  });

  test("an iPhone's HEIC named .jpg is served upright", async () => {
    const result = await served(await readFile(`${formats}/iphone_13_pro_max.HEIC`), "photo.jpg");
    expect(await sharp(result).metadata()).toMatchObject({ width: 1080, height: 1440 });
  });
});

test("a smaller copy is recognised among 5,000 of its sender's photos", async () => {
  const sender = await server.signUp();
  const original = await picture("one of many", 600);
  const pictureIdOf = async (bytes) => {
    const id = await sender.upload(bytes);
    return (await server.db.select().from(media).where(eq(media.id, id)))[0].pictureId;
  };
  const pictureId = await pictureIdOf(original);
  // As bright as dish photos are: from a quarter to three quarters of white.
  await server.db.execute(sql`
    insert into media (owner_id, key, blur_key, access, thumbhash, fingerprint, brightness, picture_id)
    select ${sender.id}, 'many' || n, 'blurred' || n, 'public', '', '', 19000 + n * 8, gen_random_uuid()
    from generate_series(1, 5000) n
  `);
  const copy = await sharp(original).resize(200).jpeg({ quality: 40 }).toBuffer();
  expect(await pictureIdOf(copy)).toBe(pictureId);
  expect(await pictureIdOf(await picture())).not.toBe(pictureId);
});

test("the migration gives older photos the brightness that an upload gets", async () => {
  const id = await person.upload();
  const stored = () => server.db.select().from(media).where(eq(media.id, id));
  const uploaded = await stored();
  await server.db.update(media).set({ brightness: 0 }).where(eq(media.id, id));
  const statements = ownMigrations().flatMap((migration) => migration.sql);
  await server.db.execute(sql.raw(statements.find((one) => one.includes('SET "brightness"'))));
  expect(await stored()).toEqual(uploaded);
});

describe("a form", () => {
  const part = (name, content) =>
    Buffer.concat([
      Buffer.from(`--edge\r\nContent-Disposition: form-data; name="${name}"; filename="a"\r\n\r\n`),
      Buffer.from(content),
      Buffer.from("\r\n"),
    ]);
  const formOf = (...parts) => Buffer.concat([...parts, Buffer.from("--edge--")]);
  async function statusOf(body, type = "multipart/form-data; boundary=edge") {
    const { token } = await server.signUp();
    const headers = { Authorization: `Bearer ${token}`, "Content-Type": type };
    return (await fetch(`${server.url}/media`, { method: "POST", headers, body, duplex: "half" }))
      .status;
  }
  const unmeasured = (bytes) => new Blob([bytes]).stream();

  test("gives its first `file`, with or without a length", async () => {
    const form = formOf(part("other", "x"), part("file", await picture()), part("file", "x"));
    expect([await statusOf(form), await statusOf(unmeasured(form))]).toEqual([201, 201]);
  });

  test("is refused past the limit, even without a length", async () => {
    const form = formOf(part("file", Buffer.alloc(25 * 1024 * 1024 + 20_000)));
    expect(await statusOf(unmeasured(form))).toBe(413);
  });

  test("is refused if it is cut anywhere, lacks the file or is no form", async () => {
    const form = formOf(part("other", "x"), part("file", "content"));
    for (let length = 0; length < form.length; length += 5) {
      expect(await statusOf(form.subarray(0, length)), `${length} bytes`).toBe(400);
    }
    expect(await statusOf(formOf(part("other", "x")))).toBe(400);
    for (const type of ["image/jpeg", "multipart/form-data", "application/x-www-form-urlencoded"]) {
      expect(await statusOf("file=x", type), type).toBe(400);
    }
  });
});
