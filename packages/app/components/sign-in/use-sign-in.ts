import { startSession } from "@dish/app/provider/session/session";
import type { FailureCode } from "@dish/app/utils/api/api-error";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { openSession } from "@dish/domain/auth/endpoints";
import { useState } from "react";
import { type Authorization, authorize, type Proof } from "./authorize";

interface SignIn {
  start: (authorization: Authorization) => void;
  /** The sign-in that is under way. */
  running: Authorization | undefined;
  failure: { code: FailureCode; retry: () => void } | undefined;
}

export function useSignIn(onNoAccount: (proof: Proof) => void): SignIn {
  const [running, setRunning] = useState<Authorization>();
  const [failure, setFailure] = useState<SignIn["failure"]>();

  const exchange = useApiMutation(openSession, {
    handles: ["no_account", "offline", "unavailable", "provider_unavailable"],
    onSuccess: ({ token, user }) => startSession({ token, account: user }),
    onError: (error, { body: { idToken, nonce = "", retryKey = "" } }) => {
      const proof = { idToken, nonce, retryKey };
      setRunning(undefined);
      if (error.code === "no_account") onNoAccount(proof);
      else if (error.isTemporary) setFailure({ code: error.code, retry: () => send(proof) });
    },
  });

  function send(proof: Proof) {
    setFailure(undefined);
    exchange.mutate({ body: proof });
  }

  function start(authorization: Authorization) {
    setFailure(undefined);
    setRunning(authorization);
    authorize(authorization).then(
      (proof) => (proof ? send(proof) : setRunning(undefined)),
      () => {
        setRunning(undefined);
        setFailure({
          code: "provider_unavailable",
          retry: () => start(authorization),
        });
      },
    );
  }

  return { start, running, failure };
}
