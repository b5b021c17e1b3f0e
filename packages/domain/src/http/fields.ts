import { z } from "zod";

export const idSchema = z.uuid().toLowerCase();
export const idParams = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({ offset: true });
export const daySchema = z.iso.date();

/** PostgreSQL refuses arithmetic that underflows, as the square of 1e-200 does. */
export function withoutDust(degrees: number): number {
  return Math.abs(degrees) < 1e-9 ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(withoutDust);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(withoutDust);

/** A number in a query string. An empty value is refused, where plain coercion would read 0. */
export function queryNumber(schema: z.ZodNumber) {
  return z.preprocess(
    (value: number | string) => (typeof value === "string" && value.trim() ? Number(value) : value),
    schema,
  );
}

export const positionQuery = z.object({
  lat: queryNumber(latitudeSchema),
  lng: queryNumber(longitudeSchema),
});

export const PAGE_SIZE = 20;

/** Lists page by a row's sequence number, which tells nothing about when it was written. */
export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
