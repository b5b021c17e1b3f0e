import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";
import { type ProblemCode, problemStatuses } from "@dish/domain/http/problems";
import { AxiosError, type InternalAxiosRequestConfig as Request } from "axios";

type Answer<E extends Endpoint> =
  | EndpointResponse<E>
  | ((input: EndpointInput<E>) => EndpointResponse<E> | Promise<EndpointResponse<E>>);

type Reply = (request: Request) => Promise<{ status: number; data: unknown }>;

const replies = new Map<Endpoint, Reply>();
const requests: Request[] = [];

function paramsOf(endpoint: Endpoint, { method, url = "" }: Request) {
  const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
  const found = method === endpoint.method ? pattern.exec(url) : null;
  const params = found && { ...found.groups };
  // Keeps /dishes/trending from being taken for /dishes/:id.
  return params && endpoint.params?.safeParse(params).success !== false ? params : null;
}

function inputOf<E extends Endpoint>(endpoint: E, request: Request) {
  const body = typeof request.data === "string" ? JSON.parse(request.data) : request.data;
  const input: unknown = { params: paramsOf(endpoint, request), query: request.params, body };
  return input as EndpointInput<E>;
}

function problem(code: ProblemCode, members: object = {}) {
  const status = problemStatuses[code];
  return { status, data: { title: code, detail: code, code, status, ...members } };
}

/** The API, typed by its contract. A route that was given no answer says `not_found`. */
export const api = {
  answer<E extends Endpoint>(endpoint: E, answer: Answer<E>) {
    replies.set(endpoint, async (request) => ({
      status: 200,
      data: answer instanceof Function ? await answer(inputOf(endpoint, request)) : answer,
    }));
  },

  refuse(endpoint: Endpoint, code: ProblemCode, members?: object) {
    replies.set(endpoint, async () => problem(code, members));
  },

  loseConnection(endpoint: Endpoint) {
    replies.set(endpoint, (request) =>
      Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, request)),
    );
  },

  callsTo<E extends Endpoint>(endpoint: E) {
    return requests
      .filter((request) => paramsOf(endpoint, request))
      .map((request) => ({ ...inputOf(endpoint, request), headers: request.headers }));
  },

  reset() {
    replies.clear();
    requests.length = 0;
  },
};

export async function fakeAdapter(config: Request) {
  requests.push(config);
  const reply = [...replies].find(([endpoint]) => paramsOf(endpoint, config))?.[1];
  const { status, data } = reply ? await reply(config) : problem("not_found");
  const response = { status, data, statusText: "", headers: {}, config };
  if (status >= 400) throw new AxiosError("Refused", undefined, config, undefined, response);
  return response;
}
