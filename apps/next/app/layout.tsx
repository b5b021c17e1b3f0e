/** @jsxImportSource react */
import "./global.css";
import "@dish/ui/src/theme/browser.css";
import type { ReactNode } from "react";
import { SiteProvider } from "../components/site-provider";

export default function RootLayout({ children }: { children: ReactNode }) {
  return (
    <html lang="en">
      <body className="text-pretty break-words">
        <SiteProvider>{children}</SiteProvider>
      </body>
    </html>
  );
}
