import { type PagedQuery, usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listInvitations, listOwnMeets } from "@dish/domain/meets/endpoints";

/** Always stale, so that it is read again each time the app comes to the front. */
export function useComingMeets(): PagedQuery<typeof listOwnMeets> {
  return usePagedQuery(
    listOwnMeets,
    { query: { when: "coming" } },
    { keepOffline: true, staleTime: 0 },
  );
}

export function useInvitations(): PagedQuery<typeof listInvitations> {
  return usePagedQuery(listInvitations);
}
