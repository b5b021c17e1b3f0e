"use client";

import { WindowTitle } from "@dish/app/components/page/window-title";
import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { Brand } from "@dish/next/components/brand";
import { LanguageSwitch } from "@dish/next/components/language-switch";
import { SignIn } from "@dish/next/components/sign-in";
import { SignedInAs } from "@dish/next/components/signed-in-as";
import { Article } from "@dish/next/components/site-frame";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { OfficeTabs } from "./tabs";
import { useWaitingCounts } from "./use-backlog";

function NotAModerator({ id }: { id: string }) {
  const { t } = useLingui();
  return (
    <Article title={t`For moderators only`}>
      <p>
        <Trans>This account is not a moderator. The operator can appoint it with this id:</Trans>
      </p>
      <code className="select-all rounded-lg bg-muted p-3 text-sm">{id}</code>
    </Article>
  );
}

export function OfficeFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const session = useCurrentSession();
  const isModerator = session?.account.role === "moderator";
  const counts = useWaitingCounts(isModerator);
  const total = counts.queue + counts.reports;
  return (
    <div className="flex min-h-screen flex-col">
      <WindowTitle title={(total > 0 ? `(${total}) ` : "") + t`Back office`} />
      <meta name="robots" content="noindex" />
      <header className={session ? "border-border border-b" : undefined}>
        <div className="mx-auto flex max-w-6xl flex-wrap items-center gap-x-4 px-4 py-2">
          {session && <Brand />}
          <div className="ml-auto">
            <LanguageSwitch />
          </div>
          {session && <SignedInAs />}
        </div>
        {isModerator && <OfficeTabs counts={counts} />}
      </header>
      {session === null && <SignIn />}
      {session && !isModerator && <NotAModerator id={session.account.id} />}
      {isModerator && (
        <main className="mx-auto flex w-full max-w-6xl flex-col gap-3 p-4">{children}</main>
      )}
    </div>
  );
}
