import { endSession, openSession } from "@dish/domain/auth/endpoints";
import { type Route, route, stagedRoute } from "../../http/route";
import { endSessions } from "../../services/auth/sessions";
import { signIn } from "../../services/auth/sign-in";

export const authRoutes: Route[] = [
  stagedRoute(openSession, async ({ platform }, { body }, commit) => {
    const identity = await platform.identity.verify(body.idToken);
    return commit((context) => signIn(context, identity, body));
  }),
  route(endSession, (context) => endSessions(context, context.viewer.id, context.sessionHash)),
];
