import { BusinessScreen } from "@dish/app/features/business/screen";
import { ClaimScreen } from "@dish/app/features/claim/screen";
import { createClaim, listOwnClaims } from "@dish/domain/business/claims";
import {
  getBusiness,
  getDishStatistics,
  listBusinessDishes,
  listBusinessReviews,
} from "@dish/domain/business/endpoints";
import { allowances } from "@dish/domain/business/plans";
import { searchPlaces } from "@dish/domain/places/endpoints";
import { getServerInfo } from "@dish/domain/server/endpoints";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { Circle, Rect } from "react-native-svg";
import { api } from "./support/fake-api";
import { renderPart } from "./support/render";

const place = {
  id: "00000000-0000-4000-8000-0000000000a1",
  name: "Nuvola",
  address: "1 rue Haute",
  lat: 48.86,
  lng: 2.35,
};
const mockProofId = "00000000-0000-4000-8000-0000000000f1";

jest.mock("@dish/app/components/photos/device", () => ({
  pickPhoto: async () => ({ uri: "file:///proof.jpg" }),
}));
jest.mock("@dish/app/components/photos/upload", () => ({
  uploadPhoto: async () => ({ id: mockProofId, url: "https://photos.example/proof" }),
}));

function ownPlace(billing: "local" | "none") {
  api.answer(getServerInfo, {
    providers: [],
    operator: { name: null, contact: null },
    mapStyleUrl: null,
    billing,
    demo: null,
  });
  api.answer(getBusiness, {
    places: [{ ...place, highlightCount: 0 }],
    subscription: null,
    allowance: allowances.free,
  });
  api.answer(listBusinessReviews, { items: [] });
}

test("the statistics chart draws a bar for each week, and a point for each with reviews", async () => {
  ownPlace("none");
  const { lat, lng } = place;
  const dish = {
    id: "00000000-0000-4000-8000-0000000000d1",
    name: "Carbonara",
    cuisine: "italian",
    avgRating: 4,
    reviewCount: 3,
    highlighted: false,
    retired: false,
    usualPrice: null,
    ownRating: null,
  } as const;
  api.answer(listBusinessDishes, {
    items: [
      {
        ...dish,
        tags: [],
        friendRatings: [],
        placeId: place.id,
        placeName: place.name,
        lat,
        lng,
        photoUrl: null,
        thumbhash: null,
      },
    ],
  });
  const weeks = [
    { startsOn: "2026-12-21", reviewCount: 2, avgRating: 4.5 },
    { startsOn: "2026-12-28", reviewCount: 0, avgRating: null },
    { startsOn: "2027-01-04", reviewCount: 1, avgRating: 3 },
  ];
  api.answer(getDishStatistics, { startsOn: "2026-12-21", reviewCount: 3, avgRating: 4, weeks });
  await renderPart(<BusinessScreen />);
  fireEvent.press(await screen.findByRole("radio", { name: "Statistics" }));

  const chart = await screen.findByRole("img", { name: "Chart of this dish, week by week" });
  expect(chart.findAllByType(Rect).map((bar) => bar.props.height)).toEqual([88, 0, 44]);
  expect(chart.findAllByType(Circle)).toHaveLength(2);

  fireEvent.press(screen.getByRole("radio", { name: "Offers" }));
  await screen.findByText(/sells no subscription/);
  expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();
});

test("an offer is priced in the owner's language, and hands its terms to the browser", async () => {
  ownPlace("local");
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderPart(<BusinessScreen />, { language: "fr" });
  fireEvent.press(await screen.findByRole("radio", { name: "Offres" }));

  await screen.findByRole("button", { name: /^Payer 19,99\s€$/ });
  for (const link of screen.getAllByRole("link").slice(0, 2)) fireEvent.press(link);
  expect(openUrl.mock.calls.map(([url]) => new URL(url).pathname)).toEqual([
    "/offers/terms",
    "/offers/privacy",
  ]);
});

test("a claim that got no answer keeps its place, proof and note for Retry", async () => {
  api.answer(listOwnClaims, { items: [] });
  const listing = {
    providerId: null,
    source: "diner",
    timeZone: "Europe/Paris",
    claimable: true,
    currency: "EUR",
    openingHours: null,
    opening: null,
    phone: null,
    website: null,
    cuisine: null,
    wheelchair: null,
    closed: false,
    ownedByViewer: false,
    claimStatus: "none",
  } as const;
  api.answer(searchPlaces, { items: [{ ...place, ...listing, diets: [], otherNames: [] }] });
  api.loseConnection(createClaim);
  await renderPart(<ClaimScreen />);

  fireEvent.press(await screen.findByRole("button", { name: /^Your place/ }));
  fireEvent.press(await screen.findByText("Nuvola"));
  fireEvent.press(screen.getByRole("button", { name: "Add a picture of the proof" }));
  fireEvent.press(await screen.findByText("Take a photo"));
  await screen.findByText("Proof added");
  fireEvent.changeText(screen.getByLabelText(/^Note/), "I am the chef");
  fireEvent.press(screen.getByRole("button", { name: "Send claim" }));
  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  const sent = { body: { placeId: place.id, mediaId: mockProofId, note: "I am the chef" } };
  await waitFor(() => expect(api.callsTo(createClaim)).toMatchObject([sent, sent]));
});
