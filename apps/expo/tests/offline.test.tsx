import { FormTextField } from "@dish/app/components/form-text-field";
import { keepSocketOpen } from "@dish/app/provider/live/socket";
import { queryClient, wipeCache } from "@dish/app/provider/query/client";
import { MAX_CACHED_CHARACTERS, openOfflineCache } from "@dish/app/provider/query/offline-cache";
import * as server from "@dish/app/utils/api/server";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { createReport } from "@dish/domain/moderation/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { QueryClient } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "./support/fake-api";
import { FakeSocket } from "./support/fake-socket";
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
  const [refused, lost, retried] = api
    .callsTo(createReport)
    .map(({ headers }) => headers["Idempotency-Key"]);
  expect(retried).toBe(lost);
  expect(lost).not.toBe(refused);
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

  const update = jest.spyOn(server, "appVersion").mockReturnValue("99.0.0");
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
