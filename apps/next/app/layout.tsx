/** @jsxImportSource react */
import "./global.css";
import "@dish/ui/src/theme/browser.css";
import { SiteProvider } from "@dish/next/components/site-provider";
import type { ReactNode } from "react";

export default function RootLayout({ children }: { children: ReactNode }) {
  return (
    <html lang="en">
      <body className="text-pretty break-words">
        <SiteProvider>{children}</SiteProvider>
      </body>
    </html>
  );
}
