/** Returns a policy that allows only the app's own origin and, for requests, `apiBaseUrl`. */
export function createContentSecurityPolicy(apiBaseUrl: string | null): string {
  const apiOrigin = apiBaseUrl && new URL(apiBaseUrl).origin;
  const apiSources = apiOrigin ? [apiOrigin, apiOrigin.replace(/^http/, 'ws')] : [];

  return [
    `default-src 'self'`,
    `script-src 'self' 'wasm-unsafe-eval'`,
    // react-native-web writes its styles into a <style> element at run time.
    `style-src 'self' 'unsafe-inline'`,
    `img-src 'self' blob: data:`,
    [`connect-src 'self' blob:`, ...apiSources].join(' '),
    `object-src 'none'`,
    `base-uri 'none'`,
    `form-action 'none'`,
  ].join('; ');
}
