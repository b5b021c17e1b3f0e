import type { ReactNode } from "react";

export const PRODUCT_NAME = "Dish Rating Social";
export const APP_PATH = "/app/";

export function Brand(): ReactNode {
  return (
    <a href="/" className="flex min-h-11 items-center gap-2 font-semibold">
      <span className="h-8 w-8 shrink-0 rounded-lg bg-[url(/icon.svg)] bg-cover" />
      {PRODUCT_NAME}
    </a>
  );
}
