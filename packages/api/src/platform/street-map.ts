import fs from "node:fs";
import { promisify } from "node:util";
import type { StreetMapInfo } from "@dish/domain/server/endpoints";
import { Compression, PMTiles, SharedPromiseCache, type Source, TileType } from "pmtiles";

export interface StreetMap extends StreetMapInfo {
  /** Gzipped as in the file, or nothing where the file has no such tile. */
  tile(z: number, x: number, y: number): Promise<ArrayBuffer | undefined>;
  gzipped: boolean;
}

/** The layers of Protomaps' basemap that no other common schema has under these names. */
const PROTOMAPS_LAYERS = ["earth", "roads", "places"];

function sourceOf(file: string, descriptor: number): Source {
  return {
    getKey: () => file,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await promisify(fs.read)(descriptor, bytes, 0, length, offset);
      return { data: bytes.buffer.slice(0, bytesRead) };
    },
  };
}

/** Throws what is wrong with the file, in an operator's words. */
export async function openStreetMap(file: string): Promise<StreetMap> {
  const descriptor = fs.openSync(file, "r");
  const source = sourceOf(file, descriptor);
  const archive = new PMTiles(source);
  const header = await archive.getHeader().catch(() => {
    throw new Error("it is not a PMTiles file of version 3.");
  });
  const { size, mtimeMs } = fs.fstatSync(descriptor);
  if (size < header.tileDataOffset + (header.tileDataLength ?? 0)) {
    throw new Error("it is cut short. Copy or download it again.");
  }
  const gzipped = header.tileCompression === Compression.Gzip;
  if (
    header.tileType !== TileType.Mvt ||
    !(gzipped || header.tileCompression === Compression.None)
  ) {
    throw new Error("it must hold vector tiles, plain or gzipped.");
  }
  const { vector_layers: layers = [] } = (await archive.getMetadata()) as {
    vector_layers?: { id: string }[];
  };
  if (!PROTOMAPS_LAYERS.every((name) => layers.some(({ id }) => id === name))) {
    throw new Error(
      `it is not a Protomaps basemap, which has the layers ${PROTOMAPS_LAYERS.join(", ")}.`,
    );
  }

  // The cache still unpacks the directories, while tiles go out as they are stored.
  const stored = new PMTiles(source, new SharedPromiseCache(), async (bytes) => bytes);
  return {
    gzipped,
    edition: Math.round(mtimeMs).toString(36),
    maxZoom: header.maxZoom,
    bounds: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
    },
    tile: async (z, x, y) => (await stored.getZxy(z, x, y))?.data,
  };
}
