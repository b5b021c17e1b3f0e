import type { ReactNode } from "react";

interface RowProps {
  picture?: ReactNode;
  title: ReactNode;
  /** A line in full ink, above the quiet ones. */
  lead?: string;
  lines: string[];
  children?: ReactNode;
}

/** One line of a back-office list, with its buttons at the end. */
export function Row({ picture, title, lead, lines, children }: RowProps): ReactNode {
  return (
    <li className="flex flex-wrap items-center gap-3 border-border border-b py-3">
      {picture}
      <div className="min-w-0 grow basis-[12rem] [overflow-wrap:anywhere]">
        <div className="flex flex-wrap items-center gap-x-2 font-semibold">{title}</div>
        {lead && <p>{lead}</p>}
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
