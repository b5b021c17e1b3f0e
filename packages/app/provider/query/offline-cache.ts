import { readStored, writeStored } from "@dish/app/provider/kv/storage";
import { buildName } from "@dish/app/utils/api/server";
import { DAY_MS, SECOND_MS } from "@dish/domain/time/durations";
import {
  type DehydratedState,
  dehydrate,
  hydrate,
  type Query,
  type QueryClient,
} from "@tanstack/react-query";

export const MAX_CACHED_CHARACTERS = 1_000_000;
const MAX_CACHED_ANSWERS = 200;
const MAX_AGE_MS = 14 * DAY_MS;
const SAVE_DELAY_MS = SECOND_MS / 2;

/** Another build of the app may expect other fields, and would crash on every start. */
type Snapshot = DehydratedState & { build: string | undefined };

const isKept = (query: Query) => query.meta?.keepOffline === true;

/** The newest answers that fit. The others leave memory too, unless a screen shows them. */
function evictOldest(client: QueryClient): Set<Query> {
  const cache = client.getQueryCache();
  const newestFirst = cache
    .findAll({ predicate: isKept })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const fitting = new Set<Query>();
  let room = MAX_CACHED_CHARACTERS;
  for (const query of newestFirst) {
    const { data, dataUpdatedAt } = query.state;
    const size = data === undefined ? Number.POSITIVE_INFINITY : JSON.stringify(data).length;
    const isRecent = Date.now() - dataUpdatedAt < MAX_AGE_MS;
    if (isRecent && size <= room && fitting.size < MAX_CACHED_ANSWERS) {
      fitting.add(query);
      room -= size;
    } else if (query.getObserversCount() === 0) {
      cache.remove(query);
    }
  }
  return fitting;
}

function snapshot(client: QueryClient): Snapshot {
  const fitting = evictOldest(client);
  const { queries } = dehydrate(client, { shouldDehydrateQuery: (query) => fitting.has(query) });
  return {
    build: buildName(),
    mutations: [],
    // An answer whose refetch failed is still the best one to show offline.
    queries: queries.map(({ state, ...query }) => ({
      ...query,
      state: { ...state, status: "success", error: null, isInvalidated: true },
    })),
  };
}

/**
 * Restores the answers that asked for `keepOffline`, before the first screen renders, and keeps
 * saving them. Returns the function that stops and erases them.
 */
export function openOfflineCache(client: QueryClient, storageKey: string): () => void {
  const stored = readStored<Snapshot>(storageKey);
  if (stored && stored.build === buildName()) {
    hydrate(client, stored, { defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } } });
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  function save() {
    timer = undefined;
    try {
      writeStored(storageKey, snapshot(client));
    } catch {
      // The storage is full, and drafts need it more.
      writeStored(storageKey, undefined);
    }
  }

  const unsubscribe = client.getQueryCache().subscribe(({ type, query }) => {
    if (type === "updated" && isKept(query)) timer ??= setTimeout(save, SAVE_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    writeStored(storageKey, undefined);
  };
}
