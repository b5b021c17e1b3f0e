import { hasCode } from "@dish/app/utils/api/api-error";
import { call } from "@dish/app/utils/api/call";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { type PagedQuery, usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import {
  type Decision,
  decideQueueEntry,
  listQueue,
  type QueueEntry,
} from "@dish/domain/moderation/endpoints";
import type { ContentKind } from "@dish/domain/moderation/kinds";
import { SECOND_MS } from "@dish/domain/time/durations";
import { atom, useAtom } from "jotai";
import { useEffect, useState } from "react";
import { useNoteApproval } from "./just-approved";

const REFRESH_MS = 15 * SECOND_MS;
const LOAD_MORE_WITHIN = 10;

/** Outlives a change of filter or tab, after which the cache may still list what was decided. */
const decidedIdsAtom = atom<string[]>([]);

interface Queue {
  query: PagedQuery<typeof listQueue>;
  waiting: QueueEntry[];
  /** Those of `waiting` that come after the current one. */
  upcoming: QueueEntry[];
  current: QueueEntry | undefined;
  show: (entry: QueueEntry) => void;
  move: (steps: number) => void;
  /** Shows the next entry at once. If the decision fails, its entry comes back. */
  decide: (decision: Decision) => void;
}

export function useQueue(kind: ContentKind | undefined): Queue {
  const query = usePagedQuery(
    listQueue,
    { query: { kind } },
    { refetchInterval: REFRESH_MS, staleTime: 0 },
  );
  const [decidedIds, setDecidedIds] = useAtom(decidedIdsAtom);
  const noteApproval = useNoteApproval();
  // A refresh must never put another entry under a moderator's finger, even if this one has gone.
  const [held, show] = useState<QueueEntry>();
  const waiting = query.items.filter(({ id }) => !decidedIds.includes(id));
  if (!held && waiting[0]) show(waiting[0]);
  const position = waiting.findIndex(({ id }) => id === held?.id);
  // The list's own copy comes first, since a photo's address expires.
  const current = waiting[position] ?? held;
  const upcoming = waiting.slice(position + 1);

  const runningLow = upcoming.length < LOAD_MORE_WITHIN && !query.isFetching && !query.isError;
  useEffect(() => {
    if (runningLow) query.loadMore();
  });

  function decide(decision: Decision) {
    if (!current) return;
    const { id } = current;
    setDecidedIds((ids) => [...ids, id]);
    show(upcoming[0]);
    const offerTakeDown = () => decision.status === "approved" && noteApproval(current);
    call(decideQueueEntry, { params: { id }, body: decision }).then(
      offerTakeDown,
      (error: unknown) => {
        showFailure(error);
        const isSettled = hasCode(error, "already_decided", "superseded", "not_found");
        if (!isSettled) setDecidedIds((ids) => ids.filter((other) => other !== id));
      },
    );
  }

  const move = (steps: number) => show(waiting[position + steps] ?? current);
  return { query, waiting, upcoming, current, show, move, decide };
}
