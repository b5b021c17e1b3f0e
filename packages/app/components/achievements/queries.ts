import { useOrigin } from "@dish/app/components/location/use-origin";
import { type ApiQuery, useApiQuery } from "@dish/app/utils/api/use-api-query";
import {
  getPassport,
  listAchievements,
  suggestNextDishes,
} from "@dish/domain/achievements/endpoints";

export function useAchievements(): ApiQuery<typeof listAchievements> {
  return useApiQuery(listAchievements, undefined, { keepOffline: true });
}

export function usePassport(): ApiQuery<typeof getPassport> {
  return useApiQuery(getPassport, undefined, { keepOffline: true });
}

export function useNextDishes(): ApiQuery<typeof suggestNextDishes> {
  const { position, isSettled } = useOrigin();
  return useApiQuery(suggestNextDishes, { query: position }, { enabled: isSettled });
}
