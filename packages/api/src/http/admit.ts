import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { findSession, type Session } from "@dish/api/services/core/sessions";
import type { Access } from "@dish/domain/http/endpoint";

export async function admit(
  context: Context,
  access: Access,
  authorization: string | undefined,
): Promise<Session | undefined> {
  if (access === "public") return undefined;
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token && (await findSession(context, token));
  if (!session) throw new Problem("unauthenticated", "Sign in first.");
  if (session.suspensionReason !== null && access !== "account") {
    throw new Problem("suspended", "This account is suspended.", {
      extra: { reason: session.suspensionReason },
    });
  }
  if (access === "moderator" && !session.viewer.moderator) {
    throw new Problem("forbidden", "Only moderators can do this.");
  }
  return session;
}

export function refuseOutdatedApp(version: string | undefined, minimum: string | null): void {
  if (version && minimum && version.localeCompare(minimum, "en", { numeric: true }) < 0) {
    throw new Problem("update_required", `Update the app to version ${minimum} or later.`);
  }
}
