// React Native's URL class does not validate its input, so the address is matched by pattern.
const HTTPS_URL_PATTERN = /^https:\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d+)?(\/[\w.~/-]*)?$/i;
const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/[\w.~/-]*)?$/i;

/**
 * Returns the `API_BASE_URL` build setting without a trailing slash, or null when it is unset.
 * Throws unless it is HTTPS or loopback HTTP, because requests to it carry the session token.
 */
export function parseApiBaseUrl(setting: string | undefined): string | null {
  const url = setting?.trim() ?? '';
  if (url === '') {
    return null;
  }
  if (!HTTPS_URL_PATTERN.test(url) && !LOOPBACK_URL_PATTERN.test(url)) {
    throw new Error(`API_BASE_URL must be an HTTPS URL or a loopback HTTP URL, got "${url}".`);
  }
  return url.replace(/\/+$/, '');
}
