import { inject } from "vitest";
import { createClient } from "../../../packages/api/tests/support/client";
import { readRecording, readWhole } from "./fixture";

export const recording = readRecording();

/** The ids that the release gave, by their names in `make/story*.ts`. */
export const { places, dishes, reviews, meets, others } = recording.ids;

export const serverUrl = (form = inject("form")) => inject("serverUrls")[form];

/** Someone from the story, on today's server, with the session that the release gave them. */
export function person(name: string, form?: string) {
  const { id, token } = recording.people[name];
  const client = createClient(serverUrl(form), token);
  return {
    ...client,
    id,
    read: (path: string) => client.ok("GET", path),
    /** Every page of a list. */
    all: async (path: string) => (await readWhole(client, path)).body.items,
  };
}

export async function signIn(subject: string, signUp?: object) {
  const idToken = await (await fetch(`${inject("providerUrl")}/token/${subject}`)).text();
  return createClient(serverUrl()).post("/auth/session", { idToken, signUp });
}

/** Decides an entry by the id that it had in the release's queue. */
export function decide(targetId: string, decision: object = { status: "approved" }, kind?: string) {
  const queue = recording.reads.find(({ path }) => path === "/moderation/queue")?.body.items;
  const entry = queue.find((one) => one.targetId === targetId && (!kind || one.kind === kind));
  return person("morgan").ok("POST", `/moderation/queue/${entry.id}/decision`, decision);
}
