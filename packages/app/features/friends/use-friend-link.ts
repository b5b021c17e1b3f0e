import { createFriendLink, getOwnFriendLink } from "@dish/domain/people/endpoints";
import type { FriendLink } from "@dish/domain/people/friends";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { setStringAsync } from "expo-clipboard";
import { useApiMutation } from "../../utils/api/use-api-mutation";
import { useApiQuery } from "../../utils/api/use-api-query";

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

  async function putOnClipboard({ url }: FriendLink) {
    if (await setStringAsync(url).catch(() => false)) toast.success(t`Friend link copied`);
    else toast.error(t`The link could not be copied. You will find it under Friends.`);
  }

  async function copy() {
    const { data } = current.isStale && !current.isPaused ? await current.refetch() : current;
    if (data?.link) await putOnClipboard(data.link);
    else create.mutate();
  }

  return {
    link: current.data?.link,
    copy: () => void copy(),
    renew: () => create.mutate(),
    isBusy: create.isPending,
  };
}
