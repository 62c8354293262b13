import type { Page } from '@playwright/test';

// Chromium itself logs each refused or failed request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection to .* failed/;

/** Appends to `errors` each console error, uncaught exception and request to a host outside `allowedUrls`. */
export async function collectPageErrors(page: Page, allowedUrls: string[], errors: string[]): Promise<void> {
  const allowedHosts = allowedUrls.map((url) => new URL(url).host.replaceAll('.', '\\.'));
  const foreignUrlPattern = new RegExp(`^(http|ws)s?://(?!(${allowedHosts.join('|')})/)`);

  page.on('pageerror', (error) => errors.push(`Uncaught exception: ${error.stack}`));
  page.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(text)) errors.push(`Console error: ${text}`);
  });
  page.on('websocket', (webSocket) => {
    if (foreignUrlPattern.test(webSocket.url())) errors.push(`Socket to another host: ${webSocket.url()}`);
  });
  await page.context().route(foreignUrlPattern, (route) => {
    errors.push(`Request to another host: ${route.request().url()}`);
    return route.abort();
  });
}
