import { existsSync, writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { openStreetMap } from "@dish/api/platform/street-map";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { tempPaths } from "../support/temp-folder";

const tempPath = tempPaths();
const TILE = "the only tile";

/** A PMTiles archive of version 3 that holds tile 0/0/0. */
function archive({ layers = ["earth", "roads", "places"], tileType = 1 } = {}) {
  const tile = gzipSync(TILE);
  const directory = gzipSync(Buffer.from([1, 0, 1, tile.length, 1]));
  const metadata = gzipSync(JSON.stringify({ vector_layers: layers.map((id) => ({ id })) }));
  const header = Buffer.alloc(127);
  header.write("PMTiles\x03");
  let offset = header.length;
  const sections = [directory, metadata, Buffer.alloc(0), tile];
  for (const [at, { length }] of sections.entries()) {
    header.writeBigUInt64LE(BigInt(offset), 8 + 16 * at);
    header.writeBigUInt64LE(BigInt(length), 16 + 16 * at);
    offset += length;
  }
  header.set([2, 2, tileType, 0, 1], 97);
  for (const [at, degrees] of [2, 48, 3, 49].entries())
    header.writeInt32LE(degrees * 1e7, 102 + 4 * at);
  return Buffer.concat([header, ...sections]);
}

let count = 0;
function open(bytes) {
  const file = tempPath(`${count++}.pmtiles`);
  writeFileSync(file, bytes);
  return openStreetMap(file);
}

const { url, nobody } = await startTestServer({ streetMap: await open(archive()) });

test("serves the file's tiles, and says where it has any", async () => {
  expect((await nobody.ok("GET", "/server-info")).streetMap).toMatchObject({
    bounds: { west: 2, south: 48, east: 3, north: 49 },
    maxZoom: 1,
  });
  const get = (tile) => fetch(`${url}/base-map/streets/${tile}`);
  expect(await (await get("0/0/0")).text()).toBe(TILE);
  for (const tile of ["1/0/0", "1/5/0", "99/0/0"]) expect((await get(tile)).status).toBe(204);
  expect((await get("a/b/c")).status).toBe(404);
});

test.each([
  ["an empty file", "", "not a PMTiles file"],
  ["a web page", "<html>".repeat(100), "not a PMTiles file"],
  ["half a download", archive().subarray(0, -5), "cut short"],
  ["pictures", archive({ tileType: 2 }), "vector tiles"],
  ["another schema", archive({ layers: ["transportation"] }), "not a Protomaps basemap"],
])("refuses %s", async (_, bytes, cause) => {
  await expect(open(bytes)).rejects.toThrow(cause);
});

const real = `${process.env.SAMPLE_DATA_DIR}/maps/perth-west.pmtiles`;

test.skipIf(!existsSync(real))("finds a street tile in a real extract", async () => {
  const tile = await (await openStreetMap(real)).tile(14, 13462, 9726);
  expect(tile?.byteLength).toBeGreaterThan(1000);
});
