import { test as base, expect } from '@playwright/test';

import { attachEar } from './ear';
import { serveSite } from './site';

export { expect };

export const test = base.extend({
  site: [
    // Playwright reads a fixture's needs from this pattern, so it must stand even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide, { parallelIndex }) => {
      const { E2E_SITE, E2E_PORT } = process.env;
      const site = await serveSite(E2E_SITE, E2E_PORT ? Number(E2E_PORT) + parallelIndex : 0);
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, provide) => provide(site.url),

  /** Fails the test on an uncaught error, or on a request to another origin, which it blocks. */
  context: async ({ context, site }, provide) => {
    const faults = [];
    const isForeign = (url) => url.host !== new URL(site.url).host;
    context.on('weberror', (report) => faults.push(`Uncaught ${describe(report.error())}`));
    await context.route(isForeign, (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(isForeign, (socket) => faults.push(`Socket to ${socket.url()}`));
    await provide(context);
    expect(faults, 'uncaught errors and requests to other origins').toEqual([]);
  },

  /** `test.use({ earOptions: { sampleRate: 44_100, resumeDelayMs: 300 } })` */
  earOptions: [{}, { option: true }],

  ear: async ({ page, earOptions }, provide) => provide(await attachEar(page, earOptions)),
});

function describe(error) {
  return error.stack || error.message;
}
