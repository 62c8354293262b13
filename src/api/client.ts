import axios, { isAxiosError } from 'axios';

import { expireSession, useSessionStore } from '../store/session-store';
import type { HttpMethod, RequestBody, RequestParameters, ResponseBody, Route } from '../types/api';
import type { Session } from '../types/session';
import { ApiError, convertAxiosError } from './api-error';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestTarget {
  serverUrl: string;
  token?: string;
}

interface TransportOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface RequestOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type BodyOption<Body> = undefined extends Body ? { body?: Body } : { body: Body };
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type ApiClient = {
  [Method in HttpMethod]: <Path extends Route<Method>>(
    route: Path,
    ...options: OptionsArgument<
      RequestParameters<Method, Path> & BodyOption<RequestBody<Method, Path>> & TransportOptions
    >
  ) => Promise<ResponseBody<Method, Path>>;
};

async function sendRequest(
  { serverUrl, token }: RequestTarget,
  method: HttpMethod,
  route: string,
  { path = {}, query, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<unknown> {
  try {
    const response = await axios.request<unknown>({
      method,
      baseURL: serverUrl,
      url: route.replace(/\{(\w+)\}/g, (_placeholder, name: string) => encodeURIComponent(String(path[name]))),
      params: query,
      data: body,
      // `false` omits a header. Without a body, axios would otherwise declare a form, which the server rejects.
      headers: {
        Authorization: token ? `Bearer ${token}` : false,
        ...(body === undefined && { 'Content-Type': false }),
      },
      signal,
      timeout: timeoutMs,
    });
    // A captive portal answers 200 with a page; the outbox must not take that for a delivery.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new ApiError('unexpected_response', `${method} ${route} returned text/html, expected application/json`);
    }
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const apiError = convertAxiosError(error);
    if (token && apiError.status === 401) await expireSession(token);
    throw apiError;
  }
}

function createApiClient(getTarget: () => RequestTarget): ApiClient {
  const bindMethod = (method: HttpMethod) => async (route: string, options?: RequestOptions) =>
    sendRequest(getTarget(), method, route, options);

  // The server serializes each response with the schema that its type is generated from, so it is not validated again.
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}

export function requireSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new ApiError('unauthorized', 'The request needs a session, and session is null', { status: 401 });
  return session;
}

/** Calls the server that issued the session's token: `api.get('/rooms/{id}', { path: { id } })`. Rejects with `ApiError`. */
export const api = createApiClient(requireSession);

/** Returns a client that sends no token, for the routes that precede sign-in. */
export function createPublicApi(serverUrl: string): ApiClient {
  return createApiClient(() => ({ serverUrl }));
}
