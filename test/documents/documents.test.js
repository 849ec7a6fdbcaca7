import { screen } from '@testing-library/react-native';
import { buildMemberProfile } from '../factories/members';
import { buildManagerProfile } from '../factories/profiles';
import { fillField, pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

const DOCUMENTS_PATH = '/members/member-2/documents';

const file = { id: 'file-1', name: 'Photo.jpg', contentType: 'image/jpeg' };
const passport = {
  id: 'document-1',
  title: 'Passport',
  file,
  uploadedAt: '2027-01-11T10:00:00.000Z',
  uploadedDate: '2027-01-11',
  canDelete: true,
};

/** Refetches time out, so a change on screen comes from the cache update. */
function renderDocuments(documents) {
  apiMock.onGet('/members/member-2').reply(200, buildMemberProfile());
  apiMock.onGet(DOCUMENTS_PATH).replyOnce(200, documents).onGet(DOCUMENTS_PATH).timeout();
  return renderApp({ profile: buildManagerProfile(), path: '/members/member-2' });
}

it('adds an uploaded file as a document', async () => {
  apiMock.onPost('/files').reply(201, file).onPost(DOCUMENTS_PATH).reply(201, passport);
  await renderDocuments([]);
  await pressButton('Add document');
  await pressButton('Choose photo');
  await fillField('Title', 'Passport');

  await pressButton('Save document');

  expect(listRequestBodies('post', DOCUMENTS_PATH)).toEqual([{ title: 'Passport', fileId: file.id }]);
  expect(await screen.findByText('Added 11 Jan 2027')).toBeVisible();
});

it('opens a photo in the app without a disk cache', async () => {
  apiMock
    .onGet('/files/file-1')
    .reply(200, Uint8Array.of(255, 216, 255).buffer, { 'content-type': 'image/jpeg' });
  await renderDocuments([passport]);

  await pressButton(/^Passport/);

  const image = await screen.findByLabelText('Passport');
  expect(image.props).toMatchObject({
    cachePolicy: 'none',
    source: [{ uri: 'data:image/jpeg;base64,/9j/' }],
  });
});

it('deletes a document after confirmation', async () => {
  apiMock.onDelete('/documents/document-1').reply(204);
  await renderDocuments([passport]);
  await pressButton('Delete Passport');

  await pressButton('Delete');

  expect(await screen.findByText('Keep contracts and certificates here.')).toBeVisible();
});

it('hides the delete button without canDelete', async () => {
  await renderDocuments([{ ...passport, canDelete: false }]);

  await screen.findByText('Passport');

  expect(screen.queryByRole('button', { name: 'Delete Passport' })).toBeNull();
});
