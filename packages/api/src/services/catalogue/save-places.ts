import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import type { Entry } from "@dish/api/services/places/import/entry";
import type { Changes } from "@dish/api/services/places/import/match";
import { type ImportProgress, writePlaces } from "@dish/api/services/places/import/save";
import { followPlaces } from "./follow-places";

/** Saves imported places, and brings their dishes and meets along. All or nothing. */
export function savePlaces(
  outer: Context,
  entries: Entry[],
  onProgress: ImportProgress = () => {},
): Promise<Changes> {
  return inTransaction(outer, async (context) => {
    const { changes, before } = await writePlaces(context, entries, onProgress);
    // Last, since approvals wait from here until the import ends.
    await followPlaces(context, before, changes.updated);
    return changes;
  });
}
