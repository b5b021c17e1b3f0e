import type { ReactNode } from "react";

interface FigureTableProps {
  columns: string[];
  /** The first cell of each names it. */
  rows: [string, ...string[]][];
}

export function FigureTable({ columns, rows }: FigureTableProps): ReactNode {
  const cell = "border-border border-b py-2 pl-3 text-right first:pl-0 first:text-left";
  return (
    <table className="w-full text-sm tabular-nums">
      <thead className="text-muted-foreground">
        <tr>
          {columns.map((column) => (
            <th key={column} scope="col" className={`${cell} font-medium`}>
              {column}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(([name, ...figures]) => (
          <tr key={name}>
            <th scope="row" className={`${cell} font-medium`}>
              {name}
            </th>
            {figures.map((figure, index) => (
              <td key={columns[index + 1]} className={cell}>
                {figure}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
