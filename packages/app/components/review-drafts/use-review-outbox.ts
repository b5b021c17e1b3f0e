import { recoverPickedPhoto } from "@dish/app/components/photos/device";
import { erasePhotosOf, keepPhoto } from "@dish/app/components/photos/kept-photos";
import { showPickFailure } from "@dish/app/components/photos/pick-failure";
import { reconnections } from "@dish/app/provider/live/events";
import { useOnline } from "@dish/app/provider/network/use-online";
import { updateDraft } from "@dish/app/provider/outbox/drafts";
import { showAsToast } from "@dish/app/provider/push/show-as-toast";
import { useAccount } from "@dish/app/provider/session/hooks";
import { onSessionEnd } from "@dish/app/provider/session/session";
import { MINUTE_MS, SECOND_MS } from "@dish/domain/time/durations";
import { toast } from "@dish/ui/src/elements/toast";
import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { getDefaultStore, useAtomValue } from "jotai";
import { useEffect } from "react";
import {
  hasQueueAtom,
  pathOfDraft,
  pickingForAtom,
  type ReviewDraft,
  reviewDrafts,
} from "./drafts";
import { sendQueuedReviews } from "./send";

const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

onSessionEnd(({ reason, accountId }) => {
  if (reason === "signed_out") void erasePhotosOf(accountId);
});

async function recoverInterruptedPick(accountId: string): Promise<void> {
  const store = getDefaultStore();
  const key = store.get(pickingForAtom);
  if (!key) return;
  store.set(pickingForAtom, null);
  const picked = await recoverPickedPhoto();
  if (!picked) return;
  const photo = await keepPhoto(accountId, picked);
  const draft = updateDraft<ReviewDraft>(key, ({ values }) => ({
    values: { ...values, photo },
    mediaId: undefined,
  }));
  if (draft) router.push(pathOfDraft(draft));
}

async function tidyUpAfterLastRun(accountId: string): Promise<void> {
  const needed = reviewDrafts().flatMap(({ values }) => values.photo?.name ?? []);
  await erasePhotosOf(accountId, needed);
  await recoverInterruptedPick(accountId).catch(showPickFailure);
}

async function sendAndTell(): Promise<void> {
  const count = await sendQueuedReviews();
  if (count === 0) return;
  toast.success(plural(count, { one: "Your review was sent", other: "Your # reviews were sent" }), {
    description: t`Visible once checked`,
  });
}

function remindOfUnsendable(): void {
  const count = reviewDrafts().filter(
    ({ stage }) => stage !== "writing" && stage !== "queued",
  ).length;
  if (count === 0) return;
  showAsToast({
    title: plural(count, { one: "A review is not sent yet", other: "# reviews are not sent yet" }),
    body: t`Finish in My reviews.`,
    href: "/my-reviews",
  });
}

/** A request can be dropped with no reconnection to follow it. Answers the way to stop. */
function keepRetrying(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function retryIn(waitMs: number) {
    timer = setTimeout(async () => {
      await sendAndTell();
      if (timer !== undefined) retryIn(Math.min(2 * waitMs, LONGEST_RETRY_MS));
    }, waitMs);
  }
  retryIn(FIRST_RETRY_MS);
  return () => {
    clearTimeout(timer);
    timer = undefined;
  };
}

/** Runs for as long as someone is signed in. */
export function useReviewOutbox(): void {
  const accountId = useAccount().id;
  const online = useOnline();
  const hasQueue = useAtomValue(hasQueueAtom);

  useEffect(() => void tidyUpAfterLastRun(accountId), [accountId]);

  useEffect(() => {
    if (!online) return;
    void sendAndTell().then(remindOfUnsendable);
    return reconnections.listen(() => void sendAndTell());
  }, [online]);

  useEffect(() => (online && hasQueue ? keepRetrying() : undefined), [online, hasQueue]);
}
