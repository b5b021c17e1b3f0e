import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { localBilling } from "@dish/app/provider/billing/local-billing";
import { useCheckout } from "@dish/app/provider/billing/use-checkout";
import { keepSocketOpen } from "@dish/app/provider/live/socket";
import { queryClient, refetchScreens, wipeCache } from "@dish/app/provider/query/client";
import { MAX_CACHED_CHARACTERS, openOfflineCache } from "@dish/app/provider/query/offline-cache";
import { startSession } from "@dish/app/provider/session/session";
import { currentSession } from "@dish/app/provider/session/state";
import { call } from "@dish/app/utils/api/call";
import * as server from "@dish/app/utils/api/server";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { purchaseCoins } from "@dish/domain/coins/endpoints";
import type { Endpoint } from "@dish/domain/http/endpoint";
import { createReport } from "@dish/domain/moderation/endpoints";
import { markNotificationsRead } from "@dish/domain/notifications/endpoints";
import { listBlockedPeople } from "@dish/domain/people/endpoints";
import { getHealth, getServerInfo } from "@dish/domain/server/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager, QueryClient } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { api } from "./support/fake-api";
import { FakeSocket, pushEvent } from "./support/fake-socket";
import { camille, renderPart } from "./support/render";

function ReportForm() {
  const { form, submit, needsRetry } = useApiForm({
    endpoint: createReport,
    schema: createReport.body,
    defaultValues: { targetType: "user", targetId: camille.id, reason: "" },
    toInput: (body) => ({ body }),
    draftKey: "report",
  });
  return (
    <>
      <FormTextField control={form.control} name="reason" label="Reason" />
      <Button onPress={submit}>{needsRetry ? "Retry" : "Send"}</Button>
    </>
  );
}

async function press(name: string) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

function keysSentTo(endpoint: Endpoint) {
  return api.callsTo(endpoint).map(({ headers }) => headers["Idempotency-Key"]);
}

test("a failed form keeps its draft and its key across a restart, and waits for Retry", async () => {
  await renderPart(<ReportForm />);
  await press("Send");
  await screen.findByText("This is required.");

  fireEvent.changeText(screen.getByLabelText("Reason"), "Spam");
  api.refuse(createReport, "invalid", { fields: { reason: "No." } });
  await press("Send");
  await screen.findByText("This value is not accepted.");

  api.loseConnection(createReport);
  await press("Send");
  await screen.findByText("Retry");

  screen.unmount();
  await renderPart(<ReportForm />);
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Spam");
  expect(api.callsTo(createReport)).toHaveLength(2);
  await press("Retry");
  const [refused, lost, retried] = keysSentTo(createReport);
  expect(retried).toBe(lost);
  expect(lost).not.toBe(refused);
});

test("a write keeps its key until it is answered, and checks the network when it is not", async () => {
  function MarkRead() {
    const { mutate } = useApiMutation(markNotificationsRead);
    return <Button onPress={() => mutate({ body: { upToId: camille.id } })}>Read</Button>;
  }
  await renderPart(<MarkRead />);
  api.loseConnection(markNotificationsRead);
  await press("Read");
  await screen.findByText(/cannot be reached/);
  await waitFor(() => expect(api.callsTo(getHealth)).toHaveLength(1));

  api.answer(markNotificationsRead, undefined);
  await press("Read");
  await press("Read");
  const [lost, retried, next] = keysSentTo(markNotificationsRead);
  expect(retried).toBe(lost);
  expect(next).not.toBe(lost);
});

test("a purchase is finished when only the answer to its delivery was lost", async () => {
  function Restore() {
    const { restore } = useCheckout(() => undefined);
    return <Button onPress={() => restore.mutate()}>Restore</Button>;
  }
  api.answer(getServerInfo, { billing: "local" } as never);
  await renderPart(<Restore />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await localBilling.purchase("coins-100", "buyer");
  api.refuse(purchaseCoins, "receipt_used");
  await press("Restore");
  await waitFor(async () => expect(await localBilling.restore()).toEqual([]));
});

test("an answer outlives a failed refresh, but not the removal of what it shows", async () => {
  const Status = () => {
    const { data, error } = useApiQuery(listBlockedPeople, { query: {} });
    return <Text>{`${data ? "ok" : "nothing"} after ${error?.code ?? "success"}`}</Text>;
  };
  api.answer(listBlockedPeople, { items: [] });
  await renderPart(<Status />);
  await screen.findByText("ok after success");

  api.refuse(listBlockedPeople, "unavailable");
  act(refetchScreens);
  await screen.findByText("ok after unavailable");
  api.refuse(listBlockedPeople, "not_found");
  act(refetchScreens);
  await screen.findByText("nothing after not_found");
});

test("a late 401 for the last person does not sign out the next", async () => {
  await renderPart(null);
  api.refuse(getHealth, "unauthenticated");
  await act(async () => {
    const late = call(getHealth);
    startSession({ token: "next", account: camille });
    await expect(late).rejects.toMatchObject({ code: "unauthenticated" });
  });
  expect(currentSession()?.token).toBe("next");
});

test("only our server says whether the app is online, whatever Android makes of the network", async () => {
  await renderPart(null);
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  const report = async (isConnected: boolean) => {
    const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
    await act(async () => listener?.({ isConnected, isInternetReachable: false } as never));
    return onlineManager.isOnline();
  };
  expect(await report(true)).toBe(true);
  expect(await report(false)).toBe(false);

  api.refuse(getHealth, "unavailable");
  expect(await report(true)).toBe(false);
  api.refuse(getHealth, "update_required");
  expect(await report(true)).toBe(true);
});

test("coming back to the front replaces the socket, and an achievement gets no banner", async () => {
  await renderPart(null);
  const suspended = FakeSocket.latest;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  for (const state of ["background", "active"] as const) {
    await act(async () => listeners.map(([, listener]) => listener(state)));
  }
  expect(suspended?.close).toHaveBeenCalled();
  expect(FakeSocket.latest).not.toBe(suspended);

  const stored = { id: "1", createdAt: camille.createdAt, read: false };
  await pushEvent({ ...stored, type: "achievement.unlocked", code: "reviews-10" });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

/** The keys that a new start of the app would find. */
function restoredKeys(): unknown[] {
  const client = new QueryClient();
  openOfflineCache(client, "cache");
  return client
    .getQueryCache()
    .findAll()
    .map(({ queryKey }) => queryKey[0])
    .sort();
}

test("the offline cache keeps the newest answers that asked for it, until a block wipes it", async () => {
  const close = openOfflineCache(queryClient, "cache");
  const large = "x".repeat(MAX_CACHED_CHARACTERS * 0.4);
  queryClient.setQueryData(["not kept"], "small");
  for (const [age, key] of ["new", "older", "oldest"].entries()) {
    queryClient.setQueryDefaults([key], { meta: { keepOffline: true } });
    queryClient.setQueryData([key], large, { updatedAt: Date.now() - 1000 * age });
  }
  await waitFor(() => expect(restoredKeys()).toEqual(["new", "older"]));
  expect(queryClient.getQueryData(["oldest"])).toBeUndefined();

  const update = jest.spyOn(server, "buildName").mockReturnValue("99.0.0");
  expect(restoredKeys()).toEqual([]);
  update.mockRestore();

  wipeCache();
  await waitFor(() => expect(restoredKeys()).toEqual([]));
  close();
});

test("the socket sends its token first, backs off, and gives up on a silent server", () => {
  const waits: [() => void, number][] = [];
  const timer = jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation(((action: () => void, ms: number) => waits.push([action, ms])) as never);
  const random = jest.spyOn(Math, "random").mockReturnValue(1);
  const socket = () => FakeSocket.latest as unknown as Record<string, (event?: object) => void>;
  const elapse = () => waits.at(-1)?.[0]();
  function drop() {
    socket().onclose?.({ code: 1006 });
    const wait = waits.at(-1)?.[1];
    elapse();
    return wait;
  }
  const handlers = { onReady: jest.fn(), onEvent: jest.fn(), onSessionEnded: jest.fn() };

  try {
    const close = keepSocketOpen({ url: "ws://server/events", token: "secret", ...handlers });
    socket().onopen?.();
    expect(socket().send).toHaveBeenCalledWith('{"token":"secret"}');
    expect(Array.from({ length: 7 }, drop)).toEqual([
      1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
    ]);

    socket().onmessage?.({ data: '{"type":"ready"}' });
    expect(handlers.onReady).toHaveBeenCalledTimes(1);
    const silent = socket();
    elapse();
    expect(silent.close).toHaveBeenCalled();
    expect(waits.at(-1)?.[1]).toBe(1000);
    close();
  } finally {
    timer.mockRestore();
    random.mockRestore();
  }
});
