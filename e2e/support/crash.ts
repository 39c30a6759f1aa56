import type { Page } from '@playwright/test';

/**
 * From the next page load, withholds from the SQLite worker the `commit` that follows a statement
 * containing `sqlText`. `isCommitWithheld` then becomes true in the page.
 */
export async function withholdCommitAfter(page: Page, sqlText: string) {
  await page.addInitScript(text => {
    const { postMessage } = Worker.prototype;
    let hasSentStatement = false;
    Worker.prototype.postMessage = function (message, ...options) {
      const sql = String(message.argumentList?.[0]?.value);
      hasSentStatement ||= sql.includes(text);
      if (hasSentStatement && sql === 'commit') {
        globalThis.isCommitWithheld = true;
      } else {
        postMessage.call(this, message, ...options);
      }
    };
  }, sqlText);
}

export async function waitForWithheldCommit(page: Page) {
  await page.waitForFunction('globalThis.isCommitWithheld');
}

/** Kills the page's process, and returns a blank page with the same storage. */
export async function crashPage(page: Page) {
  const session = await page.context().newCDPSession(page);
  const crash = page.waitForEvent('crash');
  // The process dies before it can answer.
  session.send('Page.crash').catch(() => undefined);
  await crash;
  await page.close();
  return page.context().newPage();
}
