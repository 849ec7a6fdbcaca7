import { act, screen } from '@testing-library/react-native';
import { buildExpense, RECEIPT } from '../factories/expenses';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

let services;

beforeEach(async () => {
  apiMock.onPost('/expenses').reply(201, buildExpense());
  services = await renderApp({ path: '/expenses/new' });
  await fillField('Amount', '18.40');
  await selectOption('Category', 'Travel');
});

it('submits the typed values after a failed upload is retried', async () => {
  apiMock.onPost('/files').networkErrorOnce().onPost('/files').reply(201, RECEIPT);
  await pressButton('Take photo');
  await pressButton('Retry');
  await screen.findByText('Uploaded');

  await pressButton('Submit expense');

  expect(listRequestBodies('post', '/expenses')).toEqual([
    { amount: '18.40', date: '2027-01-12', category: 'travel', note: '', receiptFileId: RECEIPT.id },
  ]);
});

it('links to the system settings when camera permission is denied', async () => {
  services.files.pickFile.mockResolvedValue({ status: 'denied' });
  await pressButton('Take photo');

  await pressButton('Settings');

  expect(services.openSettings).toHaveBeenCalled();
});

it("shows the server's refusal of a file without Retry", async () => {
  apiMock.onPost('/files').reply(413, { code: 'file_too_large', message: 'The limit is 10 MB.' });

  await pressButton('Choose file');

  expect(await screen.findByText('The limit is 10 MB.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

describe('during an upload', () => {
  let uploadRequest;

  beforeEach(async () => {
    apiMock.onPost('/files').reply((request) => {
      uploadRequest = request;
      return new Promise(() => {});
    });
    await pressButton('Take photo');
    await screen.findByText('Uploading…');
  });

  it('shows the progress', async () => {
    await act(async () => uploadRequest.onUploadProgress({ progress: 0.4 }));

    expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({ now: 40 });
  });

  it('blocks submission', async () => {
    await pressButton('Submit expense');

    expect(await screen.findByText('Wait for the upload to finish.')).toBeVisible();
    expect(listRequestBodies('post', '/expenses')).toEqual([]);
  });

  it('aborts the request and deletes the local copy when the file is removed', async () => {
    await pressButton('Remove Photo.jpg');
    await screen.findByText('Take photo');

    expect(uploadRequest.signal.aborted).toBe(true);
    expect(services.files.deletePickedFile).toHaveBeenCalled();
  });
});
