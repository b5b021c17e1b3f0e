import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { type ExternalLinkProps, LINK_TEXT } from "./shared";

export function ExternalLink({ href, inline, children, className }: ExternalLinkProps): ReactNode {
  return (
    <a
      href={href}
      target="_blank"
      rel="noreferrer"
      className={mergeClasses(LINK_TEXT, !inline && "flex min-h-11 items-center", className)}
    >
      {children}
    </a>
  );
}
