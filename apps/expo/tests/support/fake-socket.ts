import type { AppEvent } from "@dish/domain/notifications/events";
import { act } from "@testing-library/react-native";

/** Stands in for WebSocket, which the test environment lacks. */
export class FakeSocket {
  static readonly CONNECTING = 0;
  static latest: FakeSocket | undefined;
  readonly readyState = 1;
  readonly send = jest.fn();
  readonly close = jest.fn();
  onmessage: ((message: { data: string }) => void) | null = null;

  constructor(readonly url: string) {
    FakeSocket.latest = this;
  }
}

export async function pushEvent(event: AppEvent) {
  await act(async () => FakeSocket.latest?.onmessage?.({ data: JSON.stringify(event) }));
}
