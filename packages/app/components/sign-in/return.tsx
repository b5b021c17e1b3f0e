import { Screen } from "@dish/ui/src/elements/screen";
import { Spinner } from "@dish/ui/src/elements/spinner";
import { useLingui } from "@lingui/react/macro";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { type ReactNode, useEffect } from "react";

/** Where a provider sends a browser's popup back. It hands the answer to the window that opened it. */
export function SignInReturn(): ReactNode {
  const { t } = useLingui();
  useEffect(() => void maybeCompleteAuthSession(), []);
  return (
    <Screen className="justify-center">
      <Spinner label={t`Signing in`} />
    </Screen>
  );
}
