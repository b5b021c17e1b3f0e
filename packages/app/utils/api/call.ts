import { currentSession } from "@dish/app/provider/session/state";
import { createChannel } from "@dish/app/utils/channel";
import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";
import type { Topic } from "@dish/domain/http/topics";
import { APP_VERSION_HEADER } from "@dish/domain/server/endpoints";
import { SECOND_MS } from "@dish/domain/time/durations";
import axios, { isAxiosError, isCancel } from "axios";
import { type ApiError, toApiError } from "./api-error";
import { appVersion, serverUrl } from "./server";
import { sendOnce } from "./unanswered";

const TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  idempotencyKey?: string;
  /** The multipart body of an upload. */
  form?: FormData;
  onProgress?: (fraction: number) => void;
}

/** The input may be left out when the endpoint takes none. */
export type InputThen<E extends Endpoint, Options> = keyof EndpointInput<E> extends never
  ? [input?: EndpointInput<E>, options?: Options]
  : [input: EndpointInput<E>, options?: Options];

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Every failure of the current session, for the parts of the app that react to one status. */
export const apiFailures = createChannel<ApiError>();

/** What a write may have changed. A failed one counts too: its answer may be all that was lost. */
export const changedTopics = createChannel<readonly Topic[]>();

export function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputThen<E, CallOptions>
): Promise<EndpointResponse<E>> {
  return request(endpoint, input, options);
}

/** `call` for code that is generic over endpoints, where the input's type cannot be resolved. */
export function request<E extends Endpoint>(
  endpoint: E,
  input: object | undefined,
  options: CallOptions = {},
): Promise<EndpointResponse<E>> {
  if (endpoint.method === "get" || options.form || options.idempotencyKey) {
    return send(endpoint, input, options);
  }
  return sendOnce(endpoint, input, (idempotencyKey) =>
    send(endpoint, input, { ...options, idempotencyKey }),
  );
}

async function send<E extends Endpoint>(
  endpoint: E,
  input: object | undefined,
  { signal, timeoutMs, idempotencyKey, form, onProgress }: CallOptions,
): Promise<EndpointResponse<E>> {
  const { params, query, body }: RequestParts = input ?? {};
  const token = currentSession()?.token;
  try {
    const { data } = await axios.request({
      baseURL: serverUrl(),
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params?.[name] ?? "")),
      params: query,
      data: form ?? body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        "Idempotency-Key": idempotencyKey,
        [APP_VERSION_HEADER]: appVersion(),
      },
      timeout: timeoutMs ?? (form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      signal,
    });
    return endpoint.response ? data : (undefined as EndpointResponse<E>);
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const failure = toApiError(error);
    // A late 401 for the last person's token must not sign out the next one.
    if (token === currentSession()?.token) apiFailures.emit(failure);
    throw failure;
  } finally {
    if (endpoint.method !== "get") changedTopics.emit(endpoint.changes);
  }
}
