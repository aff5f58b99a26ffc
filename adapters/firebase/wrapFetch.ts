import { SECOND_MS } from '@/packages/shared';

/** Longer than any timeout of the services, which have given up on the request by then. */
const ABORT_TIMEOUT_MS = 21 * SECOND_MS;
const AUTH_URL_PATTERN = /(identitytoolkit|securetoken)\.googleapis\.com/;

/**
 * The Firebase SDK uses the global `fetch`, and has no option for either of these:
 *
 * - A stalled request is aborted. The phone's HTTP client has no timeout, so stalled requests would
 *   queue up during an outage and replay after it, including a position from before Pause.
 * - A server error from Auth becomes a network failure. The SDK deletes the saved account if its
 *   start-up request fails in any other way, and a guest account cannot be signed in to again.
 */
export function wrapFetch(baseFetch: typeof fetch): typeof fetch {
  return async (input, init) => {
    const signal = init?.signal ?? AbortSignal.timeout(ABORT_TIMEOUT_MS);
    const response = await baseFetch(input, { ...init, signal });
    if (response.status >= 500 && AUTH_URL_PATTERN.test(String(input))) {
      throw new TypeError(`Auth replied with HTTP status ${response.status}`);
    }
    return response;
  };
}
