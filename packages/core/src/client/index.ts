import type { Route, RouteInput, RouteReply } from '../contract/route';
import { ApiError, type FieldErrors } from '../errors';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;

/** The server gave no answer of its own: no connection, a timeout, or a proxy's error page. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';

  constructor(cause?: unknown) {
    super("Can't reach Fieldday. Check your connection and try again.", { cause });
  }
}

export interface CallOptions {
  /** Send the same key when repeating a write, and it takes effect once. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export type Client = <R extends Route>(
  route: R,
  ...rest: Record<never, never> extends RouteInput<R>
    ? [input?: RouteInput<R> & CallOptions]
    : [input: RouteInput<R> & CallOptions]
) => Promise<RouteReply<R>>;

interface Input extends CallOptions {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function pathOf(route: Route, { params = {}, query = {} }: Input): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return search.length > 0 ? `${path}?${search.join('&')}` : path;
}

interface ErrorBody {
  error?: { code: string; message: string; fields?: FieldErrors };
}

/** The error that a failed reply stands for. */
export async function refusalOf(response: Pick<Response, 'status' | 'json'>): Promise<Error> {
  const body = (await response.json().catch(() => undefined)) as ErrorBody | undefined;
  const error = body?.error;
  return error?.code
    ? new ApiError(response.status, error.code, error.message, error.fields)
    : new UnreachableError();
}

export function createClient(baseUrl: string, getToken: () => string | undefined): Client {
  async function call(route: Route, input: Input = {}): Promise<unknown> {
    const token = getToken();
    const json = route.body !== 'bytes' && input.body !== undefined;
    const abort = new AbortController();
    const timer = setTimeout(
      () => abort.abort(),
      route.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
    );
    input.signal?.addEventListener('abort', () => abort.abort());
    try {
      const response = await fetch(baseUrl + pathOf(route, input), {
        method: route.method,
        headers: {
          ...(token && route.access !== 'public' && { authorization: `Bearer ${token}` }),
          ...(json && { 'content-type': 'application/json' }),
          ...(input.idempotencyKey && { 'idempotency-key': input.idempotencyKey }),
        },
        body: json ? JSON.stringify(input.body) : (input.body as Blob | undefined),
        signal: abort.signal,
      });
      if (!response.ok) throw await refusalOf(response);
      return await (typeof route.reply === 'string' ? response.blob() : response.json());
    } catch (error) {
      throw error instanceof ApiError || error instanceof UnreachableError
        ? error
        : new UnreachableError(error);
    } finally {
      clearTimeout(timer);
    }
  }
  return call as Client;
}
