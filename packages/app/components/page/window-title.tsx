import type { ReactNode } from "react";

/** Only a browser has a window to name. */
export function WindowTitle(_props: { title: string }): ReactNode {
  return null;
}
