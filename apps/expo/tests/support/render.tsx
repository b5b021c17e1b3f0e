import path from "node:path";
import { Provider } from "@dish/app/provider";
import { chosenLanguageAtom, type Language } from "@dish/app/provider/i18n/language";
import { startSession } from "@dish/app/provider/session/session";
import type { Account } from "@dish/domain/account/account";
import { getAccount } from "@dish/domain/account/endpoints";
import { act, render } from "@testing-library/react-native";
import { ExpoRoot, Slot } from "expo-router";
import { store } from "expo-router/build/global-state/router-store";
import { getMockContext } from "expo-router/testing-library";
import { getDefaultStore } from "jotai";
import type { ReactElement } from "react";
import { api } from "./fake-api";

export const camille: Account = {
  id: "00000000-0000-4000-8000-000000000001",
  displayName: "Camille",
  birthDate: "1990-05-04",
  submittedName: null,
  nameRejection: null,
  discoverable: false,
  discoverableChosen: false,
  bio: null,
  bioStatus: null,
  bioRejection: null,
  photoUrl: null,
  photoStatus: null,
  photoRejection: null,
  coins: 0,
  premiumUntil: null,
  usageStats: false,
  participations: 0,
  role: "user",
  ownsPlace: false,
  homeLat: null,
  homeLng: null,
  cuisineLikes: [],
  meetTypes: [],
  suspensionReason: null,
  createdAt: "2027-01-01T12:00:00.000Z",
};

interface RenderOptions {
  /** How the signed-in person differs from Camille; null for nobody. */
  account?: Partial<Account> | null;
  language?: Language;
}

type Routes = Parameters<typeof getMockContext>[0];

async function start(routes: Routes, initialUrl: string, { account, language }: RenderOptions) {
  getDefaultStore().set(chosenLanguageAtom, language ?? null);
  if (account !== null) {
    const signedIn = { ...camille, ...account };
    api.answer(getAccount, signedIn);
    startSession({ token: "session-token", account: signedIn });
  }
  // Not renderRouter: switching its fake timers off again sends Node's own timers into a loop.
  render(<ExpoRoot context={getMockContext(routes)} location={initialUrl} />);
  await act(async () => undefined);
  return {
    getPathname: () => store.getRouteInfo().pathname,
    getPathnameWithParams: () => store.getRouteInfo().pathnameWithParams,
  };
}

/** The whole app, opened at an address. */
export function renderApp(url: string, options: RenderOptions = {}) {
  return start(path.join(__dirname, "../../app"), url, options);
}

/** One part inside the app's providers. Quicker than `renderApp`; every other route is blank. */
export function renderPart(part: ReactElement | null, options: RenderOptions = {}) {
  const _layout = () => (
    <Provider>
      <Slot />
    </Provider>
  );
  return start({ _layout, index: () => part, "[...elsewhere]": () => null }, "/", options);
}
