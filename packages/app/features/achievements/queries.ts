import { listAchievements, suggestNextDishes } from "@dish/domain/achievements/endpoints";
import { type ApiQuery, useApiQuery } from "../../utils/api/use-api-query";
import { useOrigin } from "../location/use-origin";

export function useAchievements(): ApiQuery<typeof listAchievements> {
  return useApiQuery(listAchievements, undefined, { keepOffline: true });
}

export function useNextDishes(): ApiQuery<typeof suggestNextDishes> {
  const { position, isSettled } = useOrigin();
  return useApiQuery(suggestNextDishes, { query: position }, { enabled: isSettled });
}
