import { useSession } from "@dish/app/provider/session/hooks";
import { Button } from "@dish/ui/src/elements/button";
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
}

export function MemberPage({ title, intro, children }: MemberPageProps): ReactNode {
  const session = useSession();
  const [signingIn, setSigningIn] = useState(false);
  useEffect(() => {
    if (session) setSigningIn(false);
  }, [session]);

  return (
    <SiteFrame title={title}>
      {signingIn && !session ? (
        <SignIn />
      ) : (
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
      )}
    </SiteFrame>
  );
}
