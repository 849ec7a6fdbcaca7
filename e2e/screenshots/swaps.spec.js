import { listActiveSwaps } from '../../server/src/modules/swaps/swapLookup.js';
import { getControl, getText, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

async function getDemoSwap(server, demo, status) {
  const swaps = await listActiveSwaps(server.context, demo.organisation.id);
  return swaps.find((swap) => swap.status === status);
}

test('offering a swap', async ({ server, demo, openDevice }) => {
  const { toShiftId } = await getDemoSwap(server, demo, 'offered');
  const page = await openDevice(demo.members.tom, `/shifts/${toShiftId}/swap`);
  await saveScreenshot(page, 'swap-picker');
  await getControl(page, 'tab', 'Give away').click();
  await saveScreenshot(page, 'swap-picker-empty');
  await pressButton(page, 'Show other roles');
  await saveScreenshot(page, 'swap-picker-give-away');
  await getControl(page, 'tab', 'Swap').click();
  await pressButton(page, /^Sat 16 Jan.*Daniel/);
  await getText(page, /^Nothing changes until/).waitFor();
  await saveScreenshot(page, 'swap-request');
});

test('answering an offer', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.tom, '/swaps');
  await saveScreenshot(page, 'swap-open-shifts');
  await pressButton(page, /^Claim Sat 16 Jan/);
  await getText(page, 'The rota changes straight away.').waitFor();
  await saveScreenshot(page, 'swap-claim');
  await pressButton(page, 'Claim shift');
  await getControl(page, 'tab', /^Your swaps/).click();
  await saveScreenshot(page, 'swap-list');
  await pressButton(page, /^Swap with Amara/);
  await saveScreenshot(page, 'swap-offer');
  await pressButton(page, 'Accept');
  await getText(page, 'Swap done').waitFor();
  await saveScreenshot(page, 'swap-done');
});

test('approving a swap', async ({ server, demo, openDevice }) => {
  const { id } = await getDemoSwap(server, demo, 'awaiting_manager');
  const page = await openDevice(demo.members.sam, `/swaps/${id}`);
  await saveScreenshot(page, 'swap-approval');
  await page.goto('/swaps');
  await saveScreenshot(page, 'swap-open-shifts-empty');
  await getControl(page, 'tab', 'Your swaps').click();
  await saveScreenshot(page, 'swap-list-empty');
});
