"use client";

import { APP_PATH } from "@dish/next/components/brand";
import { LinkButton } from "@dish/next/components/link-button";
import { SiteFrame } from "@dish/next/components/site-frame";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { UserPlus } from "@dish/ui/src/icons/user-plus";
import { Users } from "@dish/ui/src/icons/users";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { Trans, useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";

/** One exported page serves every id, so its address is known only in the browser. */
export function useAddress(): URL | undefined {
  const [address, setAddress] = useState<URL>();
  useEffect(() => setAddress(new URL(window.location.href)), []);
  return address;
}

export function OpenButtons(): ReactNode {
  const path = useAddress()?.pathname.slice(1) ?? "";
  return (
    <>
      <LinkButton href={`dishrating://${path}`} className="w-full">
        <Trans>Open in the app</Trans>
      </LinkButton>
      <LinkButton href={APP_PATH + path} variant="outline" className="w-full">
        <Trans>Continue in the browser</Trans>
      </LinkButton>
    </>
  );
}

/** It names nothing: only members may see what was shared. */
export function SharedLink({
  icon,
  title,
  message,
}: {
  icon: Icon;
  title: string;
  message: string;
}): ReactNode {
  return (
    <SiteFrame title={title}>
      <meta name="robots" content="noindex" />
      <main className="m-auto flex w-full max-w-sm flex-col items-center gap-3 px-4 py-16 text-center">
        <IconDisc icon={icon} tone="teal" size={80} />
        <h1 className="font-bold text-title">{title}</h1>
        <p className="mb-3 text-muted-foreground">{message}</p>
        <OpenButtons />
      </main>
    </SiteFrame>
  );
}

export function SharedMeetPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SharedLink
      icon={Users}
      title={t`A meal to share`}
      message={t`Sign in to see the dish, the time and who is hosting.`}
    />
  );
}

export function SharedFriendPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SharedLink
      icon={UserPlus}
      title={t`Someone wants to add you as a friend`}
      message={t`Sign in to see who it is. Nothing happens until you confirm.`}
    />
  );
}
