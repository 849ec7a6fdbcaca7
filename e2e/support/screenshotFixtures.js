import { fileURLToPath } from 'node:url';
import { seedDemoData } from '../../server/dev/seed/index.js';
import { test as baseTest, expect } from './fixtures.js';

export { expect };

const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const LAYOUT_DELAY_MS = 400;

async function lengthenNames({ context }) {
  await context.pool.query(`
    update memberships set name = replace(name, ' ', '-Alexandria ') || '-Featherstonehaugh';
    update branches set name = name || ' Health Centre and Dispensary';
    update organisations set name = name || ' and Community Healthcare Limited'`);
}

export const test = baseTest.extend({
  /** The demo pharmacy. The `narrow` project gives everything long names. */
  async demo({ server }, provideFixture, testInfo) {
    const demo = await seedDemoData(server.context);
    if (testInfo.project.name === 'narrow') await lengthenNames(server);
    await provideFixture(demo);
  },
});

/** Writes `screenshots/<project>/<name>.png`, after loading has finished unless `isLoading` is set. */
export async function saveScreenshot(page, name, { isLoading = false } = {}) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  if (!isLoading) await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${test.info().project.name}/${name}.png` });
}
