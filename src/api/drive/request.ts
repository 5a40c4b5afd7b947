import { retry } from 'es-toolkit';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { CloudError, type CloudFailure } from '../../services/cloudStore';
import { parseJson } from '../../utils/json';

/** `fetch` has no timeout on Android. Sync stops waiting sooner, and lets a large transfer finish. */
const ABORT_DELAY_MS = 3 * MINUTE_MS;

const RATE_LIMIT_RETRY_COUNT = 2;

/** Both methods reject with `CloudError`. */
export type TokenSource = {
  getAccessToken(): Promise<string>;
  clearAccessToken(accessToken: string): Promise<void>;
};

type DriveRequest = {
  url: string;
  method?: 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string;
  /** Makes a 404 a reply instead of a failure. */
  allowsNotFound?: boolean;
};

export type DriveReply = Pick<Response, 'ok' | 'status' | 'headers'> & {
  text: string;
};

export type SendRequest = (request: DriveRequest) => Promise<DriveReply>;

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const FAILURES_BY_STATUS: Partial<Record<number, CloudFailure>> = {
  401: 'signedOut',
  429: 'slow',
};

const FAILURES_BY_REASON: Partial<Record<string, CloudFailure>> = {
  storageQuotaExceeded: 'full',
  insufficientPermissions: 'signedOut',
  insufficientScopes: 'signedOut',
  rateLimitExceeded: 'slow',
  userRateLimitExceeded: 'slow',
};

function getFailure({ status, text }: DriveReply): CloudFailure {
  const reason = parseJson(text, errorSchema)?.error.errors[0]?.reason ?? '';
  return (
    FAILURES_BY_STATUS[status] ?? FAILURES_BY_REASON[reason] ?? 'unreachable'
  );
}

/** A captive portal can answer 200 with a page of its own, so every body is validated. */
export function parseReply<T>({ text }: DriveReply, schema: z.ZodType<T>): T {
  const value = parseJson(text, schema);
  if (value === undefined) {
    throw new CloudError(
      'unreachable',
      'The reply body does not match its schema',
    );
  }
  return value;
}

/** Authorizes requests, renews an expired token once, and backs off from a rate limit. */
export function createRequestSender(
  fetchUrl: typeof fetch,
  tokenSource: TokenSource,
): SendRequest {
  async function fetchReply(
    { url, method, headers, body }: DriveRequest,
    accessToken: string,
  ): Promise<DriveReply> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), ABORT_DELAY_MS);
    try {
      const response = await fetchUrl(url, {
        method,
        body,
        headers: { ...headers, Authorization: `Bearer ${accessToken}` },
        signal: controller.signal,
      });
      return {
        ok: response.ok,
        status: response.status,
        headers: response.headers,
        text: await response.text(),
      };
    } catch (error) {
      throw new CloudError('unreachable', error);
    } finally {
      clearTimeout(timeout);
    }
  }

  async function sendOnce(request: DriveRequest): Promise<DriveReply> {
    const accessToken = await tokenSource.getAccessToken();
    let reply = await fetchReply(request, accessToken);
    if (reply.status === 401) {
      await tokenSource.clearAccessToken(accessToken);
      reply = await fetchReply(request, await tokenSource.getAccessToken());
    }
    if (reply.ok || (reply.status === 404 && request.allowsNotFound)) {
      return reply;
    }
    throw new CloudError(getFailure(reply), `HTTP status ${reply.status}`);
  }

  return request =>
    retry(() => sendOnce(request), {
      retries: RATE_LIMIT_RETRY_COUNT,
      delay: attemptIndex => 2 ** attemptIndex * SECOND_MS,
      shouldRetry: error =>
        error instanceof CloudError && error.failure === 'slow',
    });
}
