import { WindowTitle } from "@dish/app/components/page/window-title";
import { Trans } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { APP_PATH, Brand } from "./brand";
import { LanguageSwitch } from "./language-switch";
import { LinkButton } from "./link-button";
import { SiteFooter } from "./site-footer";

/** The header and footer around a page, which brings its own `main`. */
export function SiteFrame({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <div className="flex min-h-screen flex-col">
      <WindowTitle title={title} />
      <header className="mx-auto flex w-full max-w-6xl flex-wrap items-center gap-x-2 px-4 py-3">
        <Brand />
        <div className="ml-auto">
          <LanguageSwitch />
        </div>
        <LinkButton href={APP_PATH} variant="outline" size="sm" className="max-sm:hidden">
          <Trans>Open the app</Trans>
        </LinkButton>
      </header>
      <div className="flex grow flex-col">{children}</div>
      <SiteFooter />
    </div>
  );
}

export function Article({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <main className="mx-auto flex w-full max-w-2xl flex-col gap-4 px-4 pt-6 pb-16 leading-relaxed">
      <h1 className="font-bold text-title tracking-tight">{title}</h1>
      {children}
    </main>
  );
}

/** A page with a title and a readable column. */
export function SitePage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <SiteFrame title={title}>
      <Article title={title}>{children}</Article>
    </SiteFrame>
  );
}
