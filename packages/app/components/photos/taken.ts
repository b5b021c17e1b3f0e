import { daySchema, latitudeSchema, longitudeSchema } from "@dish/domain/http/fields";
import { z } from "zod";

const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** What the original file said of itself. It is read on the device, and is in no upload. */
export const takenSchema = z.object({
  day: daySchema.optional(),
  position: positionSchema.optional(),
});

export type Taken = z.output<typeof takenSchema>;

/** iOS gives a size and a side, and Android a signed number with the side too. */
function degrees(size: unknown, side: unknown): number {
  if (typeof size !== "number") return Number.NaN;
  const signed = side === "S" || side === "W" ? -Math.abs(size) : size;
  return Number(signed.toFixed(4));
}

/** From EXIF tags. A camera with no clock, or a position that the system has blanked, writes zeros. */
export function takenOf(tags: Record<string, unknown> | null | undefined): Taken {
  const day = String(tags?.DateTimeOriginal).slice(0, 10).replaceAll(":", "-");
  const lat = degrees(tags?.GPSLatitude, tags?.GPSLatitudeRef);
  const lng = degrees(tags?.GPSLongitude, tags?.GPSLongitudeRef);
  return {
    day: day > "2000-01-01" ? daySchema.safeParse(day).data : undefined,
    position: lat || lng ? positionSchema.safeParse({ lat, lng }).data : undefined,
  };
}
