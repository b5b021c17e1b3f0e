import { call } from "@dish/app/utils/api/call";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { copyText } from "@dish/app/utils/copy-text";
import { createFriendLink, getOwnFriendLink } from "@dish/domain/people/endpoints";
import type { FriendLink } from "@dish/domain/people/friends";
import { useLingui } from "@lingui/react/macro";

interface FriendLinkControls {
  link: FriendLink | null | undefined;
  /** Copies the link that is running, and makes one only if none is: a new one ends the old. */
  copy: () => void;
  renew: () => void;
  isBusy: boolean;
}

export function useFriendLink(): FriendLinkControls {
  const { t } = useLingui();
  const current = useApiQuery(getOwnFriendLink);
  const create = useApiMutation(createFriendLink, { onSuccess: putOnClipboard });

  function putOnClipboard({ url }: FriendLink) {
    return copyText(url, t`Friend link copied`);
  }

  async function copy() {
    const known = current.data?.link;
    const isRunning = known && new Date(known.expiresAt) > new Date();
    if (isRunning && (!current.isStale || current.isPaused)) return putOnClipboard(known);
    try {
      // Only a fresh "none" may lead to a new link. A failed read tells nothing.
      const { link } = await call(getOwnFriendLink, {});
      if (link) await putOnClipboard(link);
      else create.mutate();
    } catch (failure) {
      if (isRunning) await putOnClipboard(known);
      else showFailure(failure);
    }
  }

  return {
    link: current.data?.link,
    copy: () => void copy(),
    renew: () => create.mutate(),
    isBusy: create.isPending,
  };
}
