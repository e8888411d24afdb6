import axios from 'axios';

import { openEntitlementSocket } from './entitlementSocket';

const REQUEST_TIMEOUT_MS = 10_000;

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * `unreachable` means that no response came from the API itself: the connection failed or timed
 * out, or a proxy or captive portal answered. The request may still have been processed.
 * @typedef {{errorCode: Schemas['ErrorCode'] | 'unreachable', retryAfterSec?: number}} ApiError
 */

/**
 * @template Data
 * @typedef {Promise<{data?: Data, error?: ApiError}>} ApiResult
 */

const UNREACHABLE_RESULT = { error: { errorCode: 'unreachable' } };

function buildSuccessResult({ data, headers }) {
  const isApiResponse = !data || headers['content-type']?.startsWith('application/json');
  return isApiResponse ? { data } : UNREACHABLE_RESULT;
}

function buildErrorResult({ response }) {
  const errorCode = response?.data?.errorCode;
  if (!errorCode) {
    return UNREACHABLE_RESULT;
  }
  return { error: { errorCode, retryAfterSec: Number(response.headers['retry-after'] ?? 0) } };
}

/** Each request resolves to `{data}` or `{error}`, and never rejects. */
export function createApiClient({ apiUrl }) {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function sendRequest(method, url, { sessionToken, body }) {
    const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
    return httpClient
      .request({ method, url, headers, data: body })
      .then(buildSuccessResult, buildErrorResult);
  }

  return {
    /** @type {(body: Schemas['EmailCodeRequest']) => ApiResult<void>} */
    requestEmailCode: body => sendRequest('post', '/auth/email/request', { body }),

    /** @type {(body: Schemas['EmailVerifyRequest']) => ApiResult<Schemas['SignInResponse']>} */
    verifyEmailCode: body => sendRequest('post', '/auth/email/verify', { body }),

    /** @type {(body: Schemas['PlatformSignInRequest']) => ApiResult<Schemas['SignInResponse']>} */
    signInWithPlatform: body => sendRequest('post', '/auth/platform', { body }),

    /** @type {(sessionToken: string) => ApiResult<void>} */
    deleteSession: sessionToken => sendRequest('delete', '/auth/session', { sessionToken }),

    /** @type {(sessionToken: string) => ApiResult<Schemas['EntitlementResponse']>} */
    getEntitlement: sessionToken => sendRequest('get', '/entitlement', { sessionToken }),

    /**
     * @type {(sessionToken: string, body: Schemas['EntitlementSyncRequest']) =>
     *   ApiResult<Schemas['EntitlementResponse']>}
     */
    syncEntitlement: (sessionToken, body) =>
      sendRequest('post', '/entitlement/sync', { sessionToken, body }),

    /** @type {(sessionToken: string) => ApiResult<void>} */
    deleteAccount: sessionToken => sendRequest('delete', '/account', { sessionToken }),

    openEntitlementSocket: (sessionToken, handlers) =>
      openEntitlementSocket(apiUrl, sessionToken, handlers),
  };
}
