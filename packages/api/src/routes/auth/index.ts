import { type Route, route, stagedRoute } from "@dish/api/http/route";
import { identify } from "@dish/api/services/auth/relay";
import { openSession } from "@dish/api/services/auth/sign-in";
import { endSessions } from "@dish/api/services/core/sessions";
import * as endpoints from "@dish/domain/auth/endpoints";

export const authRoutes: Route[] = [
  stagedRoute(endpoints.openSession, async (context, { body }, commit) => {
    const identity = await identify(context, body.idToken);
    return commit((transaction) => openSession(transaction, identity, body));
  }),
  route(endpoints.endSession, (context) =>
    endSessions(context, context.viewer.id, context.sessionHash),
  ),
];
