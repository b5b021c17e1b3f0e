import { type Route, route, stagedRoute } from "@dish/api/http/route";
import { openSession } from "@dish/api/services/auth/sign-in";
import { endSessions } from "@dish/api/services/core/sessions";
import * as endpoints from "@dish/domain/auth/endpoints";

export const authRoutes: Route[] = [
  stagedRoute(endpoints.openSession, async ({ platform }, { body }, commit) => {
    const identity = await platform.identity.verify(body.idToken);
    return commit((context) => openSession(context, identity, body));
  }),
  route(endpoints.endSession, (context) =>
    endSessions(context, context.viewer.id, context.sessionHash),
  ),
];
