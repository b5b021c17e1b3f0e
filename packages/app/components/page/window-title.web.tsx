import type { ReactNode } from "react";
import { PRODUCT_NAME } from "./logo";

export function WindowTitle({ title }: { title: string }): ReactNode {
  return <title>{`${title} · ${PRODUCT_NAME}`}</title>;
}
