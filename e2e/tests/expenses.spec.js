import { buildTextPdf } from '../../server/dev/seed/sampleFiles/textPdf.js';
import { files } from '../../server/src/db/schema/files.js';
import { pickFile, RECEIPT_IMAGE } from '../support/filePicking.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton, selectOption } from '../support/interactions.js';

test(
  'shows staff the rejection of an expense with its reason',
  { tag: '@acceptance-12' },
  async ({ team, openDevice }) => {
    const staffPage = await openDevice(team.staff, '/more');
    await pressButton(staffPage, 'Expenses');
    await pressButton(staffPage, 'New expense');
    await pickFile(staffPage, 'Take photo', RECEIPT_IMAGE);
    await fillField(staffPage, 'Amount', '£18.40');
    await selectOption(staffPage, 'Category', 'Travel');
    await fillField(staffPage, 'Note', 'Taxi home');
    await getText(staffPage, 'Uploaded').waitFor();
    await pressButton(staffPage, 'Submit expense');
    await pressButton(staffPage, /^Taxi home/);

    const managerPage = await openDevice(team.manager, '/actions');
    await pressButton(managerPage, /^Expense · £18.40/);
    await expect(getControl(managerPage, 'button', 'Open Receipt').locator('img')).toHaveAttribute(
      'src',
      /^data:image\/jpeg/,
    );
    await pressButton(managerPage, 'Reject');
    await fillField(managerPage, 'Reason', 'Journeys home are not covered.');
    await pressButton(managerPage, 'Reject expense');

    await expect(getText(staffPage, 'Rejected')).toBeVisible();
    await expect(getText(staffPage, 'Rejected by Maya. Journeys home are not covered.')).toBeVisible();
  },
);

test('uploads a PDF unchanged after the access token has expired', async ({
  server,
  team,
  openDevice,
  setCurrentTime,
}) => {
  const pdf = buildTextPdf('Invoice', ['First aid course']);
  const page = await openDevice(team.staff, '/expenses/new');
  await fillField(page, 'Amount', '45');
  await setCurrentTime('2027-01-12T12:00:00Z');

  await pickFile(page, 'Choose file', pdf);

  await expect(getText(page, 'Uploaded')).toBeVisible();
  expect(await server.db.select().from(files)).toMatchObject([pdf]);
});
