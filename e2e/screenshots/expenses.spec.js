import { pickFile, RECEIPT_IMAGE } from '../support/filePicking.js';
import { fillField, getControl, getText, openTab, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('own expenses', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/expenses');
  await saveScreenshot(page, 'expenses-list');
  await pressButton(page, /^Lunch/);
  await saveScreenshot(page, 'expenses-rejected');
  await pressButton(page, 'Open Receipt');
  await saveScreenshot(page, 'expenses-photo');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Labels/);
  await pressButton(page, 'Withdraw expense');
  await saveScreenshot(page, 'expenses-withdraw');
});

test('expense decision', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/expenses');
  await openTab(page, 'Team');
  await saveScreenshot(page, 'expenses-team');
  await pressButton(page, /^Daniel/);
  await saveScreenshot(page, 'expenses-decision');
  await pressButton(page, 'Reject');
  await saveScreenshot(page, 'expenses-reject');
  await pressButton(page, 'Close');
  await pressButton(page, 'Approve');
  await getText(page, 'Expense approved').waitFor();
  await saveScreenshot(page, 'expenses-approved');
});

test('expense form', async ({ demo, server, openDevice }) => {
  const page = await openDevice(demo.members.leah, '/expenses');
  await saveScreenshot(page, 'expenses-empty');
  await pressButton(page, 'New expense');
  await saveScreenshot(page, 'expenses-form');
  await pressButton(page, 'Submit expense');
  await saveScreenshot(page, 'expenses-form-errors');

  const pendingRoute = new Promise((resolve) => page.route(`${server.url}/files`, resolve, { times: 1 }));
  await pickFile(page, 'Take photo', RECEIPT_IMAGE);
  await fillField(page, 'Amount', '18.40');
  await getControl(page, 'combobox', /^Category/).click();
  await saveScreenshot(page, 'expenses-form-category');
  await getText(page, 'Travel').click();
  await saveScreenshot(page, 'expenses-form-uploading');
  await (await pendingRoute).abort();
  await saveScreenshot(page, 'expenses-form-upload-failed');
  await pressButton(page, 'Retry');
  await getText(page, 'Uploaded').waitFor();
  await saveScreenshot(page, 'expenses-form-filled');
});
