import { randomInt } from "node:crypto";
import type { Context } from "@dish/api/services/core/context";
import { saveUser } from "@dish/api/services/core/users";
import { enqueue, holdsStrongLanguage } from "@dish/api/services/queue/enqueue";

/** With a word that English and French share. */
export function standInName(): string {
  return `Gourmet ${randomInt(1000, 10_000)}`;
}

/** A first name is published at once, unless the word filter flags it: a stand-in then shows. */
export async function holdFlaggedName(context: Context, id: string, name: string): Promise<void> {
  if (!holdsStrongLanguage(name)) return;
  await saveUser(context, id, { displayName: standInName(), submittedName: name });
  const viewer = { id, moderator: false, premium: false };
  await enqueue({ ...context, viewer }, { kind: "name", targetId: id, text: name });
}
