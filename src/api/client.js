import { MAX_PAGE_SIZE, REQUEST_TIMEOUT_MS } from '../config/limits';
import { AppError } from '../utils/errors';

/** A failed request. `status` is 0 when no response arrived; `code` is then `network` or `timeout`. */
class ApiError extends AppError {
  constructor({ status = 0, code, detail, ...extensions }) {
    super(code, detail ?? `request failed with status=${status} code=${code}`);
    this.status = status;
    this.extensions = extensions;
  }
}

export const isConnectionError = (error) => error?.code === 'network' || error?.code === 'timeout';

const buildQueryString = (query = {}) => {
  const entries = Object.entries(query).filter(([, value]) => (value ?? '') !== '');
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
};

const readResponse = async (response) => {
  if (response.ok) return response.status === 204 ? null : response.json();
  // A proxy's error page is not a problem document.
  const problem = await response.json().catch(() => ({}));
  throw new ApiError({ code: 'http_error', ...problem, status: response.status });
};

export const createApiClient = ({ baseUrl, fetch, getToken, onUnauthorized }) => {
  const getAuthorizationHeaders = () => (getToken() ? { Authorization: `Bearer ${getToken()}` } : {});

  const sendRequest = async (method, path, { headers, body } = {}) => {
    const token = getToken();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: { ...getAuthorizationHeaders(), ...headers },
        body,
        signal: controller.signal,
      });
      return await readResponse(response);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw new ApiError({
          code: controller.signal.aborted ? 'timeout' : 'network',
          detail: error.message,
        });
      }
      if (error.status === 401 && token) onUnauthorized(token);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };

  const get = (path, query) => sendRequest('GET', path + buildQueryString(query));

  return {
    get,
    post: (path, body) =>
      sendRequest('POST', path, {
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    postForm: (path, formData) => sendRequest('POST', path, { body: formData }),
    delete: (path) => sendRequest('DELETE', path),

    /** Follows `nextCursor` to the end, and returns the first page with the items of all pages. */
    getAllPages: async (path, query) => {
      const firstPage = await get(path, { ...query, limit: MAX_PAGE_SIZE });
      const items = [...firstPage.items];
      for (let cursor = firstPage.nextCursor; cursor;) {
        const page = await get(path, { ...query, limit: MAX_PAGE_SIZE, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return { ...firstPage, items, nextCursor: null };
    },

    /** The `source` of an Image that the server protects. */
    getImageSource: (path) => ({ uri: baseUrl + path, headers: getAuthorizationHeaders() }),
  };
};
