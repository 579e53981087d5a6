import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

export { expect };

const LOCAL_HOSTS = ['localhost', '127.0.0.1'];

/** Records uncaught errors and blocks requests to hosts outside `LOCAL_HOSTS`. */
async function watchContext(context: BrowserContext, faults: string[]) {
  context.on('weberror', (webError) => faults.push(`Uncaught: ${webError.error().stack}`));
  await context.route(
    (url) => url.protocol.startsWith('http') && !LOCAL_HOSTS.includes(url.hostname),
    (route) => {
      faults.push(`Request beyond localhost: ${route.request().url()}`);
      return route.abort();
    },
  );
  // Against a dev server, a hot reload would restart the app in the middle of a test.
  await context.routeWebSocket(/\/hot$/, () => {});
}

interface Fixtures {
  faults: string[];
  /** Returns the blank page of another phone, which has its own storage. */
  createPhone(): Promise<Page>;
}

/** `page` is the first phone. A test fails on an uncaught error or an outside request. */
export const test = baseTest.extend<Fixtures>({
  faults: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      await watchContext(context, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  async createPhone({ browser, faults }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await watchContext(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
