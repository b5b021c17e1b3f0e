import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Buffer;
}

type Input<E extends Endpoint> = EndpointInput<E> &
  (E extends { upload: true } ? { file: Buffer } : unknown);

export type Call = <E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
) => Promise<EndpointResponse<E>>;

function bodyOf({ body, file }: Parts) {
  if (!file)
    return body === undefined
      ? undefined
      : new Blob([JSON.stringify(body)], { type: "application/json" });
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(file)]), "photo.jpg");
  return form;
}

/** Calls the API over HTTP, and throws on any refusal. */
export function caller(origin: string, token?: string): Call {
  return async (endpoint, input) => {
    const parts = (input ?? {}) as Parts;
    const url = new URL(
      endpoint.path.replace(/:(\w+)/g, (_, name) => parts.params?.[name] ?? ""),
      origin,
    );
    for (const [name, value] of Object.entries(parts.query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const response = await fetch(url, {
      method: endpoint.method.toUpperCase(),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: bodyOf(parts),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${endpoint.method} ${url.pathname}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}
