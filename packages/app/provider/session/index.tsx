import { queryClient } from "@dish/app/provider/query/client";
import { apiFailures } from "@dish/app/utils/api/call";
import { queryKeyOf } from "@dish/app/utils/api/read-options";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getAccount } from "@dish/domain/account/endpoints";
import { useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useCurrentSession } from "./hooks";
import { type Client, forgetSession, rememberAccount, restoreSession } from "./session";
import { updateRequiredAtom } from "./state";

function AccountRefresher(): null {
  const { data: account } = useApiQuery(getAccount);
  useEffect(() => account && rememberAccount(account), [account]);
  return null;
}

export function SessionProvider(props: { client: Client; children: ReactNode }): ReactNode {
  const session = useCurrentSession();
  const setUpdateRequired = useSetAtom(updateRequiredAtom);

  useEffect(() => restoreSession(props.client), [props.client]);

  useEffect(
    () =>
      apiFailures.listen(({ code }) => {
        if (code === "unauthenticated") forgetSession("expired");
        if (code === "update_required") setUpdateRequired(true);
        if (code === "suspended") {
          void queryClient.invalidateQueries({ queryKey: queryKeyOf(getAccount, {}) });
        }
      }),
    [setUpdateRequired],
  );

  return (
    <>
      {session && <AccountRefresher key={session.token} />}
      {props.children}
    </>
  );
}
