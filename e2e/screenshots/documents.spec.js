import { buildTextPdf } from '../../server/dev/seed/sampleFiles/textPdf.js';
import { pickFile } from '../support/filePicking.js';
import { fillField, getText, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('documents', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/profile');
  await pressButton(page, 'Add document');
  await saveScreenshot(page, 'documents-new');
  await pickFile(page, 'Choose file', buildTextPdf('Flu training', ['Course completed']));
  await fillField(page, 'Title', 'Flu vaccination training');
  await getText(page, 'Uploaded').waitFor();
  await saveScreenshot(page, 'documents-new-filled');
  await pressButton(page, 'Save document');
  await getText(page, 'Document saved').waitFor();
  await saveScreenshot(page, 'documents-list');
  await pressButton(page, 'Delete Flu vaccination training');
  await saveScreenshot(page, 'documents-delete');
});
