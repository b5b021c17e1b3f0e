import { Logo } from "@dish/app/components/page/logo";
import type { ReactNode } from "react";

export const APP_PATH = "/app/";

export function Brand(): ReactNode {
  return (
    <a href="/" className="flex min-h-11 items-center">
      <Logo />
    </a>
  );
}
