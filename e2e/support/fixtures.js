import { test as baseTest, expect } from '@playwright/test';
import { createTeam } from '../../server/test/factories/teams.js';
import { createUserSession } from '../../server/test/factories/users.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { startPushDelivery } from './pushDelivery.js';

export { expect };

async function buildSignedInStorage(server, member, origin) {
  const { tokens } = await createUserSession(server, member.userId);
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'rotaloom.tokens', value: JSON.stringify(tokens) }] }],
  };
}

export const test = baseTest.extend({
  /** The real server on its own database, at Tuesday 12 January 2027, 09:41. */
  async server({ baseURL }, provideFixture) {
    const server = await startTestServer({ environment: { CORS_ORIGINS: baseURL } });
    const stopPushDelivery = await startPushDelivery(server);
    await provideFixture(server);
    await stopPushDelivery();
    await server.stopServer();
  },

  async team({ server }, provideFixture) {
    await provideFixture(await createTeam(server));
  },

  /** `openDevice(member, path, contextOptions)` returns a page in a new browser context; a null member is signed out. */
  async openDevice({ browser, server, baseURL }, provideFixture) {
    const pageErrors = [];

    await provideFixture(async (member, path = '/', contextOptions = {}) => {
      const storageState = member ? await buildSignedInStorage(server, member, baseURL) : undefined;
      const context = await browser.newContext({ storageState, reducedMotion: 'reduce', ...contextOptions });
      await context.addInitScript(
        (apiUrl) => Object.assign(globalThis, { ROTALOOM_API_URL: apiUrl }),
        server.url,
      );
      await context.clock.setSystemTime(server.context.getCurrentTime());
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(path);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** Sets the time of the server and of every open device. */
  async setCurrentTime({ browser, server }, provideFixture) {
    await provideFixture(async (isoInstant) => {
      server.setCurrentTime(isoInstant);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(isoInstant)));
    });
  },
});
