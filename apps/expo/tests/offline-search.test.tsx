import { useDishMatcher } from "@dish/app/components/search/use-dish-matcher";
import type { Dish } from "@dish/domain/dishes/dish";
import { renderHook } from "@testing-library/react-native";

const dishes = [
  { name: "Soupe à l’oignon", placeName: "Le St-Régis", cuisine: "french" },
  { name: "Shoyu ramen", placeName: "Kodawari", cuisine: "japanese" },
] as Dish[];

test.each([
  ["", ["Soupe à l’oignon", "Shoyu ramen"]],
  ["ramne", ["Shoyu ramen"]],
  ["japonais", ["Shoyu ramen"]],
  ["soupe saint regis", ["Soupe à l’oignon"]],
  ["onoin soup", ["Soupe à l’oignon"]],
  ["soupe ramen", []],
])("among the dishes on the device, “%s” finds %j", (text, names) => {
  const { result } = renderHook(() => useDishMatcher(text));
  expect(dishes.filter(result.current).map(({ name }) => name)).toEqual(names);
});
