import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, pressButton } from '../support/interactions.js';

const BACKDROP_POSITION = [195, 30];

async function openDocumentSheet(openDevice, team) {
  const page = await openDevice(team.owner, `/members/${team.staff.id}`, { reducedMotion: 'no-preference' });
  await pressButton(page, 'Add document');
  // A trial click waits for the opening animation.
  await getControl(page, 'button', 'Close').click({ trial: true });
  return page;
}

test('closes a sheet after a double tap on its backdrop', async ({ team, openDevice }) => {
  const page = await openDocumentSheet(openDevice, team);

  await page.mouse.dblclick(...BACKDROP_POSITION, { delay: 40 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('closes both stacked sheets when changes are discarded', async ({ team, openDevice }) => {
  const page = await openDocumentSheet(openDevice, team);
  await fillField(page, 'Title', 'Contract');
  await page.mouse.click(...BACKDROP_POSITION);

  await pressButton(page, 'Discard');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
