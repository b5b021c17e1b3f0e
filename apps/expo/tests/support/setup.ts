import { removeStoredUnder } from "@dish/app/provider/kv/storage";
import { queryClient } from "@dish/app/provider/query/client";
import { forgetSession } from "@dish/app/provider/session/session";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import axios from "axios";
import { api, fakeAdapter } from "./fake-api";
import { FakeSocket } from "./fake-socket";

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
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

afterEach(() => {
  cleanup();
  forgetSession("signed_out");
  queryClient.clear();
  removeStoredUnder("");
  onlineManager.setOnline(true);
  api.reset();
  jest.clearAllMocks();
});
