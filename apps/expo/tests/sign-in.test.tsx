import { createHash } from "node:crypto";
import { SignInFlow } from "@dish/app/components/sign-in/flow";
import { readStored, removeStoredUnder } from "@dish/app/provider/kv/storage";
import { restoreSession } from "@dish/app/provider/session/session";
import {
  currentSession,
  currentSessionAtom,
  updateRequiredAtom,
} from "@dish/app/provider/session/state";
import { call } from "@dish/app/utils/api/call";
import * as server from "@dish/app/utils/api/server";
import { getAccount } from "@dish/domain/account/endpoints";
import { openSession } from "@dish/domain/auth/endpoints";
import { spendCoins } from "@dish/domain/coins/endpoints";
import { getServerInfo, type ServerInfo } from "@dish/domain/server/endpoints";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { exchangeCodeAsync } from "expo-auth-session";
import { router } from "expo-router";
import * as SecureStore from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { getDefaultStore } from "jotai";
import { Platform, View } from "react-native";
import { api } from "./support/fake-api";
import { camille, renderApp, renderPart } from "./support/render";

jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  fetchDiscoveryAsync: async (issuer: string) => ({ authorizationEndpoint: `${issuer}/auth` }),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
}));

jest.mock("expo-web-browser", () => ({
  maybeCompleteAuthSession: () => ({ type: "failed" }),
  openAuthSessionAsync: jest.fn(async (url: string, redirect: string) => ({
    type: "success",
    url: `${redirect}?code=the-code&state=${new URL(url).searchParams.get("state")}`,
  })),
}));

const store = getDefaultStore();
const providers = [{ name: "Keycloak", issuer: "https://id.example.org", clientIds: ["phone"] }];

beforeEach(() => api.answer(getServerInfo, { providers, demo: null } as ServerInfo));
afterEach(() => store.set(updateRequiredAtom, false));

function restart() {
  screen.unmount();
  store.set(currentSessionAtom, undefined);
  restoreSession("app");
}

test("signing in uses PKCE and a nonce, and keeps the token in the secure store", async () => {
  api.answer(openSession, { token: "new-token", user: camille });
  api.answer(getAccount, camille);
  await renderPart(<SignInFlow />, { account: null });
  const button = await screen.findByRole("button", {
    name: "Continue with Keycloak",
    disabled: false,
  });
  await act(async () => void fireEvent.press(button));
  await waitFor(() => expect(SecureStore.getItem("app.token")).toBe("new-token"));

  const asked = new URL(jest.mocked(openAuthSessionAsync).mock.calls[0]?.[0] ?? "").searchParams;
  const verifier = jest.mocked(exchangeCodeAsync).mock.calls[0]?.[0].extraParams?.code_verifier;
  expect(Object.fromEntries(asked)).toMatchObject({
    client_id: "phone",
    redirect_uri: "dishrating://sign-in",
    code_challenge: createHash("sha256").update(String(verifier)).digest("base64url"),
    code_challenge_method: "S256",
    prompt: "login",
    nonce: expect.stringMatching(/^\w{32}$/),
  });
  expect(api.callsTo(openSession)[0]?.body).toEqual({
    idToken: "id-token",
    nonce: asked.get("nonce"),
    retryKey: expect.stringMatching(/^\w{32}$/),
  });
  expect(JSON.stringify(readStored("app/account"))).not.toContain("new-token");

  restart();
  expect(currentSession()?.token).toBe("new-token");

  // A reinstall empties the app's storage, but may leave the keychain as it was.
  removeStoredUnder("");
  restart();
  expect(currentSession()).toBeNull();
});

test("a link outlives signing in, though Android also navigates to the redirect", async () => {
  api.answer(openSession, { token: "new-token", user: camille });
  api.answer(getAccount, camille);
  const answerOfBrowser = jest.mocked(openAuthSessionAsync).getMockImplementation();
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (...asked) => {
    if (Platform.OS === "android") router.navigate("/sign-in?code=the-code");
    return answerOfBrowser?.(...asked) ?? Promise.reject();
  });
  const app = await renderApp("/review/new", { account: null });
  const name = "Continue with Keycloak";
  const button = await screen.findByRole("button", { name, disabled: false });
  expect(screen.queryByText("New review")).toBeNull();

  await act(async () => void fireEvent.press(button));
  await screen.findByText("New review");
  expect(app.getPathname()).toBe("/review/new");
});

test("a 402 opens the Shop, and a 401 signs out", async () => {
  const app = await renderPart(<View />);
  api.refuse(spendCoins, "insufficient_coins");
  await act(() =>
    call(spendCoins, { body: { kind: "premium", period: "week" } }).catch(() => undefined),
  );
  expect(app.getPathname()).toBe("/shop");

  api.refuse(getAccount, "unauthenticated");
  await act(() => call(getAccount).catch(() => undefined));
  expect(currentSession()).toBeNull();
  expect(SecureStore.getItem("app.token")).toBeNull();
});

test("the app sends its version, and asks for an update when it is too old", async () => {
  jest.spyOn(server, "appVersion").mockReturnValue("1.2.3");
  await renderApp("/notifications");
  api.refuse(getAccount, "update_required");
  await act(() => call(getAccount).catch(() => undefined));
  expect(screen.getByText("Please update the app")).toBeOnTheScreen();
  expect(screen.queryByText("Notifications")).toBeNull();
  expect(api.callsTo(getAccount).at(-1)?.headers["X-App-Version"]).toBe("1.2.3");
});
