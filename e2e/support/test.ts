import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

/** Returns an array that fills with the console errors and uncaught exceptions of `context`. */
export function collectErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', webError => errors.push(webError.error().stack ?? `${webError.error()}`));
  context.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}

interface Fixtures {
  /** Permits the console errors that match `pattern`, for a test that causes a failure. */
  allowConsoleErrors: (pattern: RegExp) => void;
}

/** Playwright's `test`, which here also fails on a console error or an uncaught exception. */
export const test = baseTest.extend<Fixtures>({
  allowConsoleErrors: [
    async ({ context }, provide) => {
      const errors = collectErrors(context);
      const allowedPatterns: RegExp[] = [];

      await provide(pattern => allowedPatterns.push(pattern));

      const unexpectedErrors = errors.filter(
        error => !allowedPatterns.some(pattern => pattern.test(error)),
      );
      expect(unexpectedErrors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
