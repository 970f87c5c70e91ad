import { isConnectionError, RequestError } from '../errors/request-error';
import { clockOffsetMeasured } from '../store/clock-slice';
import { connectivityChanged } from '../store/connection-slice';

const REQUEST_TIMEOUT_MS = 15_000;
// The clock offset is uncertain by the round-trip time, so a slower response is not used to measure it.
const MAX_CLOCK_SAMPLE_DURATION_MS = 4_000;

function buildQueryString(params = {}) {
  const pairs = Object.entries(params)
    .filter(([, value]) => value != null)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`);

  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function buildFetchOptions({ accessToken, body, contentType, method = 'GET' }) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};

  if (body === undefined) {
    return { headers, method };
  }
  return {
    body: contentType ? body : JSON.stringify(body),
    headers: { ...headers, 'Content-Type': contentType ?? 'application/json' },
    method,
  };
}

function getErrorKind(status, code) {
  if (code === 'unauthenticated') {
    return 'unauthorized';
  }
  return status >= 500 || status === 408 || status === 429 ? 'server' : 'refusal';
}

async function readResponse(response, responseType) {
  const { headers, status } = response;

  if (response.ok) {
    return status === 204 ? null : response[responseType]();
  }

  const { code, fields, message } = await response.json();
  const retryAfterMs = (Number(headers.get('Retry-After')) || 0) * 1_000;

  throw new RequestError(getErrorKind(status, code), { code, fields, message, retryAfterMs, status });
}

/**
 * Returns `sendHttpRequest({ path, method, params, body, accessToken })`, which resolves to the JSON body or rejects
 * with a RequestError. For files, `contentType` sends `body` unchanged and `responseType: 'arrayBuffer'` returns bytes.
 */
export function createHttpClient({ apiBaseUrl, dispatch, network }) {
  async function fetchFromApi(request, signal) {
    const url = `${apiBaseUrl}/api/v1${request.path}${buildQueryString(request.params)}`;
    const startTime = Date.now();
    const response = await network.fetch(url, { ...buildFetchOptions(request), signal });
    const serverTime = Date.parse(response.headers.get('Server-Time'));

    // Only the API sets this header: without it, the response came from a captive portal or a proxy.
    if (Number.isNaN(serverTime)) {
      throw new RequestError('network');
    }
    if (Math.abs(Date.now() - startTime) <= MAX_CLOCK_SAMPLE_DURATION_MS) {
      dispatch(clockOffsetMeasured(serverTime - Date.now()));
    }
    dispatch(connectivityChanged(true));
    return readResponse(response, request.responseType ?? 'json');
  }

  return async function sendHttpRequest(request) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? REQUEST_TIMEOUT_MS);

    try {
      return await fetchFromApi(request, controller.signal);
    } catch (cause) {
      const error =
        cause instanceof RequestError ? cause : new RequestError(controller.signal.aborted ? 'timeout' : 'network');

      if (isConnectionError(error)) {
        dispatch(connectivityChanged(false));
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}
