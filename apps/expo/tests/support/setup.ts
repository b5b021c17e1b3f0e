import { format } from "node:util";
import { removeStoredUnder } from "@dish/app/provider/kv/storage";
import { queryClient } from "@dish/app/provider/query/client";
import { forgetSession } from "@dish/app/provider/session/session";
import { toast } from "@dish/ui/src/elements/toast";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import axios from "axios";
import { api, fakeAdapter } from "./fake-api";
import { FakeSocket } from "./fake-socket";
import { setTextScale } from "./text-scale";

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
// React records a stack for every element, and Jest would make each one a hundred frames deep.
Error.stackTraceLimit = 10;
axios.defaults.adapter = fakeAdapter;
Object.assign(globalThis, { WebSocket: FakeSocket });
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

const defaults = queryClient.getDefaultOptions();
// No waits between tries, and no timers that would outlive the test.
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, retryDelay: 0, gcTime: Number.POSITIVE_INFINITY },
  mutations: { ...defaults.mutations, gcTime: Number.POSITIVE_INFINITY },
});

/** About the test renderer, and never logged on a phone. */
const HARMLESS = /not wrapped in act|scrollable node handle/;
const logged: string[] = [];
console.error = console.warn = (...parts) => {
  const text = format(...parts);
  if (!HARMLESS.test(text)) logged.push(text);
};

// React Native's own fake has it at 2.
beforeEach(() => setTextScale(1));

afterEach(() => {
  act(() => void toast.dismiss());
  cleanup();
  forgetSession("signed_out");
  queryClient.clear();
  removeStoredUnder("");
  onlineManager.setOnline(true);
  api.reset();
  jest.clearAllMocks();
  expect(logged.splice(0)).toEqual([]);
});
