import { WindowTitle } from "@dish/app/components/page/window-title";
import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { Button } from "@dish/ui/src/elements/button";
import { ChevronLeft } from "@dish/ui/src/icons/chevron-left";
import { Trans } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";
import { SignIn } from "./sign-in";
import { SignedInAs } from "./signed-in-as";
import { Article, SiteFrame } from "./site-frame";

interface MemberPageProps {
  title: string;
  /** Shown to everyone. */
  intro: ReactNode;
  /** Shown once signed in. */
  children: ReactNode;
  /** Called in place of the sign-up. */
  onNoAccount?: () => void;
}

export function MemberPage({ title, intro, children, onNoAccount }: MemberPageProps): ReactNode {
  const session = useCurrentSession();
  const [signingIn, setSigningIn] = useState(false);
  useEffect(() => {
    if (session) setSigningIn(false);
  }, [session]);

  if (signingIn && !session) {
    return (
      <div className="flex min-h-screen flex-col">
        <WindowTitle title={title} />
        <Button
          variant="ghost"
          size="sm"
          icon={ChevronLeft}
          className="m-2 self-start"
          onPress={() => setSigningIn(false)}
        >
          {title}
        </Button>
        <SignIn
          onNoAccount={
            onNoAccount &&
            (() => {
              setSigningIn(false);
              onNoAccount();
            })
          }
        />
      </div>
    );
  }

  return (
    <SiteFrame title={title}>
      <Article title={title}>
        {intro}
        {session && <SignedInAs />}
        {session && children}
        {session === null && (
          <Button className="sm:self-start" onPress={() => setSigningIn(true)}>
            <Trans>Sign in to continue</Trans>
          </Button>
        )}
      </Article>
    </SiteFrame>
  );
}
