import type { ReactNode } from "react";

interface RowProps {
  leading?: ReactNode;
  title: ReactNode;
  lines: string[];
  children?: ReactNode;
}

/** One line of a back-office list, with its buttons at the end. */
export function Row({ leading, title, lines, children }: RowProps): ReactNode {
  return (
    <li className="flex flex-wrap items-center gap-3 border-border border-b py-3">
      {leading}
      <div className="min-w-48 flex-1 [overflow-wrap:anywhere]">
        <div className="flex flex-wrap items-center gap-x-2 font-semibold">{title}</div>
        {lines.map((line) => (
          <p key={line} className="text-muted-foreground text-sm">
            {line}
          </p>
        ))}
      </div>
      <div className="flex flex-wrap gap-2">{children}</div>
    </li>
  );
}
