import type { ReactNode } from "react";

export function KeyCap({ children }: { children: ReactNode }): ReactNode {
  return (
    <kbd className="inline-flex min-h-6 min-w-6 items-center justify-center rounded border border-input px-1 font-sans font-semibold text-foreground text-xs">
      {children}
    </kbd>
  );
}
