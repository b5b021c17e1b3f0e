import { FriendsScreen } from "@dish/app/features/friends/screen";
import { SettingsScreen } from "@dish/app/features/settings/screen";
import { ShopScreen } from "@dish/app/features/shop/screen";
import { exportAccount } from "@dish/domain/account/endpoints";
import { purchaseCoins } from "@dish/domain/coins/endpoints";
import {
  createFriendLink,
  getOwnFriendLink,
  getProfile,
  listFriends,
  listReceivedInterests,
} from "@dish/domain/people/endpoints";
import { getServerInfo, type ServerInfo } from "@dish/domain/server/endpoints";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { api } from "./support/fake-api";
import { camille, renderApp, renderPart } from "./support/render";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));

function serverWith(billing: ServerInfo["billing"]) {
  const operator = { name: null, contact: null };
  api.answer(getServerInfo, { billing, operator, providers: [], mapStyleUrl: null, demo: null });
}

describe("the Shop", () => {
  it("writes prices and plurals in French", async () => {
    serverWith("local");
    await renderPart(<ShopScreen />, { language: "fr", account: { coins: 1 } });
    expect(await screen.findByText(/^9,99\s€$/)).toBeOnTheScreen();
    expect(screen.getByText("Vous avez 1 pièce")).toBeOnTheScreen();
  });

  it("says so when nothing is for sale, and still offers Premium", async () => {
    serverWith("none");
    await renderPart(<ShopScreen />, { account: { coins: 150 } });
    await screen.findByText("Coins are not for sale here");
    await press(/A week of Premium/);
    expect(await screen.findByText("You are 50 coins short.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Spend 200 coins" })).toBeNull();
    expect(screen.getAllByRole("button", { name: "See how to earn coins" }).at(-1)).toBeEnabled();
  });

  it("restores a purchase whose receipt never reached the server", async () => {
    serverWith("local");
    api.loseConnection(purchaseCoins);
    await renderPart(<ShopScreen />);
    await press("Buy 100 coins for €1.99");
    await waitFor(() => expect(api.callsTo(purchaseCoins)).toHaveLength(1));

    api.answer(purchaseCoins, { coins: 100 });
    await press("Restore purchases");
    await screen.findByText("Your purchase has arrived.");
    const [lost, restored] = api.callsTo(purchaseCoins);
    expect(restored?.body).toEqual(lost?.body);
  });
});

it("copies the running friend link, without ending it by making another", async () => {
  const link = {
    token: "t",
    url: "https://example.org/friend/t",
    expiresAt: "2027-01-13T12:00:00Z",
  };
  api.answer(getOwnFriendLink, { link });
  api.answer(listFriends, { items: [] });
  await renderPart(<FriendsScreen />);
  await press("Copy friend link");
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(link.url));
  expect(api.callsTo(createFriendLink)).toEqual([]);
});

it("makes no new friend link when it cannot read the running one", async () => {
  api.loseConnection(getOwnFriendLink);
  api.answer(listFriends, { items: [] });
  await renderPart(<FriendsScreen />);
  await press("Copy friend link");
  expect(await screen.findByText(/connection/i)).toBeOnTheScreen();
  expect(api.callsTo(createFriendLink)).toEqual([]);
});

it("hands the data export to the share sheet", async () => {
  api.answer(exportAccount, { exportedAt: "2027-01-06T12:00:00Z", account: camille });
  await renderPart(<SettingsScreen />);
  await press("Download my data");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/data\.json$/),
      expect.objectContaining({ mimeType: "application/json" }),
    ),
  );
});

it("leads from My profile to a locked count of who is interested", async () => {
  api.answer(listReceivedInterests, { items: [], count: 2 });
  await renderApp("/profile", { account: { bio: "Soup", bioStatus: "pending" } });
  await screen.findByText("Your new bio is visible once checked.");
  await press(/Who’s interested/);
  expect(await screen.findByText("2 people are interested in you")).toBeOnTheScreen();
});

it("offers Plan a meet on a profile where interest is mutual", async () => {
  const id = "00000000-0000-4000-8000-000000000002";
  api.answer(getProfile, {
    ...{ id, displayName: "Hugo", photoUrl: null, photoBlurred: true, bio: null, badges: [] },
    ...{
      participations: 1,
      friend: false,
      interested: true,
      mutualInterest: true,
      memberSince: "2026-03-01",
      newcomer: false,
      reviewCount: 0,
      meals: 1,
      taste: null,
      photoUnlocked: false,
    },
  });
  await renderApp(`/person/${id}`);
  expect(await screen.findByRole("button", { name: "Plan a meet" })).toBeEnabled();
  expect(screen.getByText(/no reviews yet · 1 meal$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Unlock photo/)).toBeNull();
});
