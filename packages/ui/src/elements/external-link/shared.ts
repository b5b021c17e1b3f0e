import type { ReactNode } from "react";

export interface ExternalLinkProps {
  href: string;
  /** Inside a sentence. Otherwise the link is a target of its own, 44 points high. */
  inline?: boolean;
  children?: ReactNode;
  className?: string;
}

export const LINK_TEXT = "text-sm text-teal underline";
