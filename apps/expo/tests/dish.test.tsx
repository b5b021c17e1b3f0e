import { queryClient, refetchScreens } from "@dish/app/provider/query/client";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { getDish, getRelatedDishes, listDishPhotos, saveDish } from "@dish/domain/dishes/endpoints";
import { listDishMeets } from "@dish/domain/meets/endpoints";
import { listDishReviews } from "@dish/domain/reviews/endpoints";
import type { Review } from "@dish/domain/reviews/review";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { api } from "./support/fake-api";
import { camille, renderApp } from "./support/render";

const idOf = (number: number) => `00000000-0000-4000-8000-00000000010${number}`;

const dish: DishDetail = {
  id: idOf(0),
  name: "Carbonara",
  cuisine: "italian",
  avgRating: 87 / 20,
  reviewCount: 20,
  highlighted: true,
  retired: false,
  usualPrice: null,
  tags: [],
  ownRating: null,
  friendRatings: [],
  placeId: idOf(1),
  placeName: "Nuvola",
  placeAddress: "",
  timeZone: "Europe/Paris",
  lat: 48.86,
  lng: 2.352,
  photoUrl: null,
  thumbhash: null,
  spread: [0, 0, 0, 13, 7],
  opening: null,
  saved: false,
};

function review(number: number, differences: Partial<Review>): Review {
  const { id: dishId, name: dishName, cuisine, placeId, placeName } = dish;
  return {
    id: idOf(number),
    dishId,
    dishName,
    cuisine,
    placeId,
    placeName,
    authorId: null,
    author: null,
    rating: 4,
    text: null,
    photoUrl: null,
    thumbhash: null,
    status: "approved",
    rejectionReason: null,
    boostedUntil: null,
    ownerReply: null,
    eatenOn: "2025-01-03",
    createdAt: "2025-01-04T00:00:00.000Z",
    price: null,
    currency: null,
    tags: [],
    publishedOn: "2025-01-04",
    editedOn: null,
    ...differences,
  };
}

const mine = {
  authorId: camille.id,
  author: { id: camille.id, displayName: "Camille", photoUrl: null, photoBlurred: false },
};

beforeEach(() => {
  api.answer(getDish, dish);
  api.answer(listDishPhotos, { items: [] });
  api.answer(getRelatedDishes, { here: [], elsewhere: [] });
  api.answer(listDishMeets, { items: [] });
  api.answer(listDishReviews, {
    items: [
      review(2, { ...mine, status: "pending" }),
      review(3, { boostedUntil: "2099-01-01T00:00:00.000Z", ownerReply: "Grazie!" }),
      review(4, mine),
    ],
  });
});

test("a dish labels its reviews, and offers a boost only on one's own approved review", async () => {
  const app = await renderApp(`/dish/${dish.id}`);
  await screen.findByText("Boosted · paid");
  for (const words of ["4.4", "Highlighted", "Visible once checked", "Former member"]) {
    expect(screen.getByText(words)).toBeTruthy();
  }
  expect(screen.getByText("Nuvola replied")).toBeTruthy();
  expect(screen.getAllByText("Eaten 3 Jan 2025")).toHaveLength(3);
  expect(screen.getAllByText("Published 4 Jan 2025")).toHaveLength(2);

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Boost my review" })));
  expect(app.getPathnameWithParams()).toBe(`/shop?reviewId=${idOf(4)}`);
});

test("no request of a dish's page waits for the dish", async () => {
  api.answer(getDish, () => new Promise<DishDetail>(() => undefined));
  await renderApp(`/dish/${dish.id}`);
  for (const endpoint of [listDishPhotos, listDishReviews, getRelatedDishes, listDishMeets]) {
    await waitFor(() => expect(api.callsTo(endpoint)).toHaveLength(1));
  }
});

test("a tapped dish is shown and shared before the server answers, until it proves gone", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const gone = { ...dish, id: idOf(9), name: "Gricia" };
  api.answer(getRelatedDishes, { here: [gone], elsewhere: [] });
  await renderApp(`/dish/${dish.id}`);
  const tile = await screen.findByRole("link", { name: /Gricia/ });

  api.answer(getDish, () => new Promise<DishDetail>(() => undefined));
  await act(async () => fireEvent.press(tile));
  expect(screen.getByRole("heading", { name: "Gricia" })).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Share" }));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/dish/${gone.id}`) });

  api.refuse(getDish, "not_found");
  await act(() => queryClient.cancelQueries().then(refetchScreens));
  await waitFor(() =>
    expect(screen.queryByRole("heading", { name: "Gricia" }) === null).toBe(true),
  );
});

test("the bookmark fills at once, and empties again if saving fails", async () => {
  api.loseConnection(saveDish);
  await renderApp(`/dish/${dish.id}`, { language: "fr" });
  expect(await screen.findByText("4,4")).toBeTruthy();
  fireEvent.press(screen.getByLabelText("Ajouter aux plats à goûter"));
  expect(screen.getByLabelText("Retirer des plats à goûter")).toBeTruthy();
  expect(await screen.findByLabelText("Ajouter aux plats à goûter")).toBeTruthy();
  expect(api.callsTo(saveDish)).toHaveLength(1);
});
