import {
  Column,
  type DriverValueDecoder,
  getTableColumns,
  is,
  isSQLWrapper,
  type SQL,
  Table,
} from "drizzle-orm";

type Read<Value> = (values: unknown[]) => Value;
/** Where `mapWith` leaves its decoder, which Drizzle's types leave out. */
type Expression = SQL & { decoder: DriverValueDecoder<unknown, unknown> };

/**
 * Gives a driver's row the shape of a selection. Drizzle works that out again for every value, which
 * took a sixth of a map's time. A group of columns that are all null is null, as after a left join.
 */
export function rowReader<Row>(selection: object): Read<Row> {
  let position = 0;

  function groupReader(group: object): Read<Record<string, unknown>> {
    const fields = Object.entries(group).map(([key, field]) => ({ key, read: fieldReader(field) }));
    const blank = Object.fromEntries(fields.map(({ key }) => [key, null]));
    return (values) => {
      const row: Record<string, unknown> = { ...blank };
      for (const { key, read } of fields) row[key] = read(values);
      return row;
    };
  }

  function fieldReader(field: object): Read<unknown> {
    if (is(field, Table)) return fieldReader(getTableColumns(field));
    const at = position;
    if (isSQLWrapper(field)) {
      position++;
      const decoder = is(field, Column) ? field : (field.getSQL() as Expression).decoder;
      const decode = decoder.mapFromDriverValue.bind(decoder);
      return (values) => (values[at] === null ? null : decode(values[at]));
    }
    const read = groupReader(field);
    const end = position;
    return (values) => (values.slice(at, end).every((each) => each === null) ? null : read(values));
  }

  return groupReader(selection) as Read<Row>;
}
