import { near, stop } from "./stop";

export function meetStops({
  meet: { id, dishId, place },
  draft,
  privateMeet,
  invitation,
  friend,
  ana,
}) {
  const plan = { dishId, startsAt: "2027-01-15T19:00:00Z", type: "friendly" };
  const blocked = 404;
  return {
    member: [
      stop("GET /meets", 200, { query: near }),
      stop("GET /dishes/{id}/meets", 200, { id: dishId }),
      stop("GET /places/{id}/meets", 200, { id: place.id }),
      stop("GET /dishes/{id}/meet-prospects", 200, {
        id: dishId,
        query: { type: plan.type, startsAt: plan.startsAt },
      }),
      stop("GET /account/loved-cuisines", 200),
      stop("GET /account/dating", 200),
      stop("PUT /account/dating", 403, { body: {} }),
      stop("GET /meets/{id}", 200, { id, blocked }),
      ...[draft, privateMeet].flatMap((hidden) => [
        stop("GET /meets/{id}", 404, { id: hidden.id }),
        stop("POST /meets/{id}/join", 404, { id: hidden.id }),
      ]),
      stop("GET /meets/{id}/invitees", 403, { id, blocked }),
      stop("POST /meets/{id}/join", 200, { id, blocked }),
      stop("GET /meets/{id}/calendar", 200, { id, blocked }),
      stop("GET /meets/{id}/invitees", 200, { id, blocked }),
      stop("PUT /meets/{id}/attendance", 200, { id, body: { attendance: "confirmed" }, blocked }),
      stop("PUT /meets/{id}", 403, { id, body: plan, blocked }),
      stop("POST /meets/{id}/cancel", 403, { id, blocked }),
      stop("DELETE /meets/{id}/guests/{userId}", 403, {
        params: { id, userId: friend.id },
        blocked,
      }),
      stop("POST /meets/{id}/waitlist", 200, { id, blocked }),
      stop("PATCH /meets/{id}/seat", 200, { id, body: {}, blocked }),
      stop("PUT /meets/{id}/booking", 403, { id, body: { booked: true }, blocked }),
      stop("PUT /meets/{id}/who-came", 409, { id, body: { absentIds: [] }, blocked }),
      stop("PUT /meets/{id}/stay-in-touch/{userId}", 409, {
        params: { id, userId: ana.id },
        body: { wanted: true },
        blocked,
      }),
      ...["accept", "decline"].map((answer) =>
        stop(`POST /meets/{id}/requests/{userId}/${answer}`, 403, {
          params: { id, userId: friend.id },
          blocked,
        }),
      ),
      stop("DELETE /meets/{id}/afterwards", 204, { id, blocked }),
      stop("POST /meets/{id}/leave", 200, { id, blocked }),
      stop("POST /meets", 409, { body: { ...plan, withUserId: ana.id } }),
      stop("GET /invitations", 200),
      stop("POST /invitations/{id}/decline", 404, { id: invitation.id }),
    ],
    account: [stop("GET /account/meets", 200)],
  };
}
