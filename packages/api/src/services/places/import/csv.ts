import { CommandError } from "@dish/api/platform/command-error";
import { CsvError, type Options, parse } from "csv-parse/sync";
import { fieldReader, headerKey, type NamedColumns } from "./columns";
import type { FileRecords } from "./entry";
import { isOnEarth, pairIn, positionIn } from "./positions";

const DELIMITERS = [",", ";", "\t", "|"];
/** How far down the header is looked for, under titles and notes. */
const HEAD_ROWS = 40;

interface Row {
  line: number;
  cells: string[];
}

function rowsOf(text: string, options: Options): Row[] {
  const rows: Row[] = [];
  parse(text, {
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_empty_values: true,
    on_record(cells, { lines }) {
      rows.push({ line: lines, cells });
      return cells;
    },
    ...options,
  });
  return rows;
}

/** The row that names the most known columns, or failing that the widest, under any delimiter. */
function findHeader(text: string, named: NamedColumns): (Row & { delimiter: string }) | undefined {
  const read = fieldReader(named);
  const score = ({ cells }: Row) =>
    Object.keys(read(cells.map((cell) => [cell, cell]))).length * 1000 +
    cells.filter(Boolean).length;
  return DELIMITERS.flatMap((delimiter) =>
    rowsOf(text, { delimiter, to: HEAD_ROWS, skip_records_with_error: true }).map((row) => ({
      ...row,
      delimiter,
    })),
  ).sort((one, other) => score(other) - score(one))[0];
}

/** Some files keep "lat,lng" under a header that says nothing. */
function columnOfPairs(headers: string[], rows: Row[]): string | undefined {
  const sample = rows.slice(0, HEAD_ROWS);
  const found = headers.filter((_, column) =>
    sample.some(({ cells }) => isOnEarth(pairIn(cells[column]?.trim() ?? ""))),
  );
  return found.length === 1 ? found[0] : undefined;
}

function checkedColumns(headers: string[], rows: Row[], named: NamedColumns): NamedColumns {
  const refuse = (problem: string): never => {
    const list = headers.filter(Boolean).map((header) => JSON.stringify(header.slice(0, 40)));
    throw new CommandError(`${problem}\nThe columns are: ${list.slice(0, 60).join(", ")}.`);
  };
  for (const header of Object.values(named)) {
    if (header && !headers.map(headerKey).includes(headerKey(header)))
      refuse(`There is no column "${header}".`);
  }
  const known = fieldReader(named)(headers.map((header) => [header, header]));
  if (!known.name) refuse("No column of names was recognised. Name it with --name-column.");
  if ((known.lat && known.lng) || known.position) return named;
  const position =
    columnOfPairs(headers, rows) ??
    refuse(
      "No position was recognised. Name its columns with --lat-column and --lng-column, or with --position-column if one holds both.",
    );
  return { ...named, position };
}

function bodyOf(
  text: string,
  { delimiter, line, cells: headers }: Row & { delimiter: string },
): Row[] {
  try {
    return rowsOf(text, { delimiter }).filter(
      (row) => row.line > line && row.cells.join() !== headers.join(),
    );
  } catch (error) {
    throw error instanceof CsvError
      ? new CommandError(`The CSV is damaged. ${error.message}`)
      : error;
  }
}

export function csvRecords(text: string, named: NamedColumns): FileRecords {
  const header = findHeader(text, named);
  if (!header) throw new CommandError("The file is empty.");
  const headers = header.cells;
  const rows = bodyOf(text, header);
  if (rows.length === 0) throw new CommandError("The file has no rows under its first.");
  const read = fieldReader(checkedColumns(headers, rows, named));

  const records = rows.map(({ line, cells }) => {
    // Its values would be read from the wrong columns.
    if (cells.slice(headers.length).some(Boolean)) {
      throw new CommandError(
        `Line ${line} has ${cells.length} values under ${headers.length} columns. Put quotes around values that hold "${header.delimiter}".`,
      );
    }
    const fields = read(headers.map((name, column) => [name, cells[column]]));
    return { where: `line ${line}`, fields, position: positionIn(fields) };
  });
  return { records, unusedColumns: read.unused() };
}
