import type { Context } from "@dish/api/services/core/context";
import type { SessionContext } from "@dish/api/services/core/sessions";
import type { Endpoint, EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";

type ContextFor<E extends Endpoint> = E["access"] extends "public" ? Context : SessionContext;

type Answer<E extends Endpoint> = Promise<
  E extends { response: object } ? EndpointResponse<E> : void
>;

/** Runs the write in one transaction, together with the record of its `Idempotency-Key`. */
type Commit<E extends Endpoint> = (write: (context: ContextFor<E>) => Answer<E>) => Answer<E>;

export interface Route<E extends Endpoint = Endpoint> {
  endpoint: E;
  handle(context: ContextFor<E>, request: EndpointRequest<E>, commit: Commit<E>): Promise<unknown>;
}

/** For a write with slow or outside work before or after it, which must not hold a transaction. */
export function stagedRoute<E extends Endpoint>(
  endpoint: E,
  handle: (context: ContextFor<E>, request: EndpointRequest<E>, commit: Commit<E>) => Answer<E>,
): Route {
  return { endpoint, handle } as Route;
}

/** Binds an endpoint to its service. Anything but a GET runs in one transaction. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (context: ContextFor<E>, request: EndpointRequest<E>) => Answer<E>,
): Route {
  return stagedRoute(endpoint, (context, request, commit) =>
    endpoint.method === "get"
      ? handle(context, request)
      : commit((transaction) => handle(transaction, request)),
  );
}
